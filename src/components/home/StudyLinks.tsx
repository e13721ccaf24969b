import { useNavigation } from '@react-navigation/native';

import { ListGroup, ListRow, SectionHeader } from '@/components/common';
import { useAccount } from '@/hooks/useAccount';
import type { MergedProgress } from '@/types/practice';
import { formatTimestamp } from '@/utils/dates';
import { isQuotaExhausted } from '@/utils/practice/sessionRules';
import { describeAnswerCount } from '@/utils/practice/sessionText';

interface StudyLinksProps {
  progress: MergedProgress;
  isPremium: boolean;
}

export function StudyLinks({ progress, isPremium }: StudyLinksProps) {
  const navigation = useNavigation();
  const { timezone } = useAccount();

  return (
    <>
      <SectionHeader title="More ways to study" />
      <ListGroup>
        <ListRow
          icon="options-outline"
          title="Practice setup"
          subtitle={isPremium ? 'Subjects, length and full tests' : 'Plan your next session'}
          onPress={() => navigation.navigate('PracticeSetup')}
        />
        <ListRow
          icon="pulse-outline"
          title="Diagnostic"
          subtitle={describeDiagnostic(progress, timezone)}
          onPress={() => navigation.navigate('DiagnosticIntro')}
        />
        <ListRow
          icon="bookmarks-outline"
          title="Missed and saved"
          subtitle="Questions to go over again"
          onPress={() => navigation.navigate('QuestionLists')}
        />
        <ListRow
          icon="analytics-outline"
          title="Coach report"
          subtitle={isPremium ? 'Your trend and ready date' : 'Premium · Trend and ready date'}
          onPress={() => navigation.navigate('CoachReport')}
        />
      </ListGroup>
    </>
  );
}

function describeDiagnostic(progress: MergedProgress, timeZone: string): string {
  const { openSessions, diagnosticQuota, lastDiagnosticAt } = progress;
  const openDiagnostic = openSessions.find(({ kind }) => kind === 'diagnostic');

  if (openDiagnostic) return `Paused, ${describeAnswerCount(openDiagnostic)}`;
  if (isQuotaExhausted(diagnosticQuota)) {
    return `Next free one on ${formatTimestamp(diagnosticQuota.resetAt, 'monthDay', timeZone)}`;
  }
  if (!lastDiagnosticAt) return 'Map where you stand';
  return `Last taken ${formatTimestamp(lastDiagnosticAt, 'monthDay', timeZone)}`;
}
