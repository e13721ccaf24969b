import type {
  Certification,
  CertificationProfile,
  ChecklistItem,
  EligibilityBasis,
  StepStatus,
  WrittenTestResult,
} from '@/services/api/generated';
import { AREA_LABELS } from '@/utils/areas';
import { formatDate, formatShortDate, type CalendarDate } from '@/utils/dates';
import { pluralize } from '@/utils/pluralize';

import { getWrittenTest, listAreaResults, listOralReviewCodes } from './writtenTests';

export const STATUS_LABELS: Record<StepStatus, string> = {
  todo: 'To do',
  in_progress: 'In progress',
  done: 'Done',
};

export const BASIS_LABELS: Record<EligibilityBasis, string> = {
  school: 'A&P school',
  work_experience: 'Work experience',
  military: 'Military experience',
};

export const CERTIFICATION_ERROR_MESSAGES = {
  date_in_future: 'That date hasn’t come yet. Pick today or earlier.',
  exam_date_out_of_range: 'Pick a test date from today to ten years out.',
  invalid_input: 'That didn’t save. Check the text and the year of each date.',
  too_many_checklist_items: 'Your checklist is full. Delete one of your own steps first.',
  too_many_test_results: 'You can’t keep any more results. Remove an old one first.',
};

function joinParts(...parts: (string | null | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function describeScore({ isPassed, score }: WrittenTestResult): string {
  return joinParts(
    isPassed ? 'Passed' : 'Not passed',
    score === null ? 'no score yet' : `${score}%`,
  );
}

function describeResult({ isPassed, takenOn, score }: WrittenTestResult): string {
  const outcome = `${isPassed ? 'Passed' : 'Not passed'} ${formatDate(takenOn, 'monthDayYear')}`;
  return joinParts(outcome, score !== null && `${score}%`);
}

export function describeProfile(profile: CertificationProfile): string {
  const { eligibilityBasis, hasJsamtccCertificate, heldRating } = profile;
  return joinParts(
    eligibilityBasis && BASIS_LABELS[eligibilityBasis],
    eligibilityBasis === 'military' && hasJsamtccCertificate && 'JSAMTCC',
    heldRating && `${AREA_LABELS[heldRating]} rating held`,
  );
}

/** Returns the line under an item's label, such as "30 months · done Oct 2, 2026". */
export function describeItem(
  item: ChecklistItem,
  certification: Certification,
  today: CalendarDate,
): string {
  const plannedDate = item.plannedOn && formatShortDate(item.plannedOn, today);
  const statusLabel = STATUS_LABELS[item.status];

  if (item.area) {
    const [result] = listAreaResults(certification, item.area);
    if (plannedDate && item.status !== 'done') {
      return joinParts(result ? 'Retest' : statusLabel, plannedDate);
    }
    if (getWrittenTest(certification, item.area).isExpired) return 'Pass expired · take it again';
    return result ? describeResult(result) : joinParts(statusLabel, 'no date yet');
  }

  const status = item.summary ? statusLabel.toLowerCase() : statusLabel;
  if (item.status === 'done') {
    const doneDate = item.doneAt && formatDate(item.doneAt, 'monthDayYear');
    return joinParts(item.summary, doneDate ? `${status} ${doneDate}` : status);
  }
  const codeCount = item.key === 'oral' ? listOralReviewCodes(certification).length : 0;
  const codesToReview = codeCount > 0 && `${pluralize(codeCount, 'missed code')} to review`;
  return joinParts(item.summary, status, plannedDate, codesToReview);
}

/** Returns the sentence on the 24-month window of 14 CFR 65.71. */
export function describeWindow({ isCertificateEarned, window, items }: Certification): string {
  if (isCertificateEarned) return 'You passed every test within the 24 months. Well done.';
  if (items.every((item) => item.key === 'custom' || item.status === 'done')) {
    return 'Your test dates are more than 24 months apart. Check them, or ask your examiner.';
  }
  if (!window) return 'Once you pass your first test, you have 24 months to pass the rest.';
  const endMonth = formatDate(window.endsOn, 'monthYear');
  const result = window.area ? `${AREA_LABELS[window.area]} result` : 'oral and practical results';
  return `Pass the remaining tests by the end of ${endMonth} to keep your ${result}.`;
}
