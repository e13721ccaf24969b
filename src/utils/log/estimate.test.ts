import { zArea } from '@/services/api/generated/zod.gen';

import vectors from '../../../test-vectors/experience.json';

import { estimateExperience } from './estimate';

test.each(vectors)('$name', ({ hoursByCategory, requiredMonths, priorMonths, ...vector }) => {
  const soughtRatings = zArea.array().parse(vector.soughtRatings);

  const estimate = estimateExperience(hoursByCategory, {
    soughtRatings,
    requiredMonths,
    priorMonths,
  });

  expect(estimate).toMatchObject(vector.expected);
});
