import { ListGroup, ListRow, SectionHeader } from '@/components/common';
import type { Account } from '@/services/api/generated';
import { AREA_LABELS } from '@/utils/areas';
import { formatShortDate } from '@/utils/dates';
import { pluralize } from '@/utils/pluralize';
import { getPendingExams } from '@/utils/reminders/studyReminders';

interface StudyPlanSectionProps {
  account: Account;
  onEdit: () => void;
}

export function StudyPlanSection({ account, onEdit }: StudyPlanSectionProps) {
  const examTexts = getPendingExams(account).map(
    ({ area, date }) => `${AREA_LABELS[area]} on ${formatShortDate(date)}`,
  );

  return (
    <>
      <SectionHeader variant="overline" title="Study plan" />
      <ListGroup>
        <ListRow
          icon="locate-outline"
          title="Target areas"
          subtitle={account.targetAreas.map((area) => AREA_LABELS[area]).join(', ')}
          onPress={onEdit}
        />
        <ListRow
          icon="calendar-outline"
          title="Exam dates"
          subtitle={examTexts.join('\n') || 'None yet'}
          onPress={onEdit}
        />
        <ListRow
          icon="speedometer-outline"
          title="Weekly goal"
          subtitle={`${pluralize(account.weeklyGoal, 'session', 'sessions')} a week`}
          onPress={onEdit}
        />
      </ListGroup>
    </>
  );
}
