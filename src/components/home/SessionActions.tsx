import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Button, Text } from '@/components/common';
import type { ButtonProps } from '@/components/common/Button';
import { useAccount } from '@/hooks/useAccount';
import type { Account } from '@/services/api/generated';
import type { MergedProgress, OpenSession } from '@/types/practice';
import { hasActivePremium } from '@/utils/billing/plans';
import { isExam, isQuotaExhausted, SESSION_KIND_LABELS } from '@/utils/practice/sessionRules';
import {
  describeAnswerCount,
  describeResetTime,
  describeSessionsLeft,
} from '@/utils/practice/sessionText';

interface SessionActionsProps {
  progress: MergedProgress;
  pendingKey: string | null;
  onStart: () => void;
  onResume: (session: OpenSession) => void;
}

/** One or two buttons. An open session comes first, then a new user's diagnostic, then practice. */
export function SessionActions({ progress, pendingKey, onStart, onResume }: SessionActionsProps) {
  const navigation = useNavigation();
  const account = useAccount();
  const { isMeasured, openSessions, sessionQuota, diagnosticQuota } = progress;
  const captions = listCaptions(progress, account);

  function buildPracticeAction(): ButtonProps {
    if (hasActivePremium(account)) {
      const onPress = () => navigation.navigate('PracticeSetup');
      return { label: 'Start practice', icon: 'play', onPress };
    }
    return {
      label: 'Start weak-area session',
      icon: isQuotaExhausted(sessionQuota) ? 'lock-closed' : 'play',
      loading: pendingKey === 'practice',
      onPress: onStart,
    };
  }

  const actions = openSessions.map((session): ButtonProps => ({
    label: `Resume ${session.kind === 'practice' ? 'session' : SESSION_KIND_LABELS[session.kind].toLowerCase()}`,
    icon: 'play',
    loading: pendingKey === session.id,
    onPress: () => onResume(session),
  }));
  if (!isMeasured && openSessions.length === 0 && !isQuotaExhausted(diagnosticQuota)) {
    actions.push({
      label: 'Take diagnostic',
      onPress: () => navigation.navigate('DiagnosticIntro'),
    });
  }
  if (openSessions.every(({ kind }) => isExam(kind))) actions.push(buildPracticeAction());
  const [mainAction, secondAction] = actions;

  return (
    <>
      {mainAction && <Button {...mainAction} variant="onNavy" />}
      {secondAction && (
        <Button {...secondAction} icon={undefined} variant="onNavyTonal" size="medium" />
      )}
      {captions.length > 0 && (
        <View>
          {captions.map((caption) => (
            <Text key={caption} variant="caption" tone="secondary" align="center">
              {caption}
            </Text>
          ))}
        </View>
      )}
    </>
  );
}

function listCaptions({ openSessions, sessionQuota }: MergedProgress, account: Account): string[] {
  const { remainingCount, resetAt } = sessionQuota;
  const captions = openSessions.map(
    (session) => `${SESSION_KIND_LABELS[session.kind]}: ${describeAnswerCount(session)}`,
  );
  if (hasActivePremium(account) || remainingCount === null) return captions;

  captions.push(describeSessionsLeft(remainingCount));
  if (isQuotaExhausted(sessionQuota) && openSessions.length === 0) {
    captions.push(describeResetTime(resetAt, account.timezone));
  }
  return captions;
}
