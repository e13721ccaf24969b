import type { IconName } from '@/components/common';
import type { EvidenceTopic, GoalKind } from '@/services/api/generated';

export const KIND_ICONS: Record<GoalKind, IconName> = {
  take_diagnostic: 'pulse',
  practice_subtopic: 'trending-up',
  review_missed_questions: 'refresh',
  assess_undersampled_subtopics: 'compass-outline',
  complete_sessions: 'speedometer-outline',
  take_practice_test: 'timer-outline',
  schedule_exam: 'calendar-outline',
  reschedule_exam: 'calendar-number-outline',
  review_test_report: 'document-text-outline',
  complete_checklist_item: 'ribbon-outline',
  log_experience: 'construct-outline',
  complete_log_entries: 'person-add-outline',
};

export const EVIDENCE_ICONS: Record<EvidenceTopic, IconName> = {
  results: 'stats-chart-outline',
  mastery: 'grid-outline',
  unseen: 'eye-off-outline',
  test_share: 'pie-chart-outline',
  questions: 'help-circle-outline',
  sessions: 'speedometer-outline',
  forecast: 'analytics-outline',
  date: 'calendar-outline',
  checklist: 'ribbon-outline',
  hours: 'time-outline',
  supervisor: 'person-outline',
};
