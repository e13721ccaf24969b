import type { ReactNode } from 'react';

import { Chip, Row } from '@/components/common';
import type { GoalSizeOption } from '@/services/api/generated';
import { describeGain, formatMinutes } from '@/utils/goals/goalText';
import { pluralize } from '@/utils/pluralize';

interface EstimateChipsProps {
  estimate: Pick<GoalSizeOption, 'expectedGain' | 'sessionCount' | 'minutes'>;
  /** More chips, after the estimate. */
  children?: ReactNode;
}

export function EstimateChips({ estimate, children }: EstimateChipsProps) {
  const { expectedGain, sessionCount, minutes } = estimate;
  if (!expectedGain && sessionCount === 0 && minutes === 0) return null;
  const duration = formatMinutes(minutes);

  return (
    <Row wrap>
      {expectedGain ? <Chip label={describeGain(expectedGain)} tone="success" /> : null}
      {sessionCount > 0 && <Chip label={pluralize(sessionCount, 'session')} />}
      {minutes > 0 && <Chip label={sessionCount > 0 ? duration : `Takes ${duration}`} />}
      {children}
    </Row>
  );
}
