import { useQuery } from '@tanstack/react-query';

import { certificationQuery } from '@/services/certificationService';
import type { HoursByCategory } from '@/utils/log/categories';
import { estimateExperience, type ExperienceEstimate } from '@/utils/log/estimate';

/** Returns null unless the user qualifies by experience, and undefined until that is known. */
export function useExperienceEstimate(
  hoursByCategory: HoursByCategory,
): ExperienceEstimate | null | undefined {
  const { data: certification } = useQuery(certificationQuery);
  if (!certification) return undefined;

  const { eligibilityBasis, hasJsamtccCertificate, priorExperienceMonths } = certification.profile;
  const qualifiesByExperience =
    eligibilityBasis === 'work_experience' ||
    (eligibilityBasis === 'military' && !hasJsamtccCertificate);
  if (!qualifiesByExperience) return null;

  return estimateExperience(hoursByCategory, {
    soughtRatings: certification.soughtRatings,
    requiredMonths: certification.requiredExperienceMonths,
    priorMonths: priorExperienceMonths,
  });
}
