import { EmptyState, IconButton, ListGroup, ListRow, Text } from '@/components/common';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { PasskeySummary } from '@/services/api/generated';
import { formatTimeAgo, formatTimestamp } from '@/utils/dates';

interface PasskeyListProps {
  passkeys: PasskeySummary[];
  onRemove: (passkeyId: string) => void;
}

const EXPLANATION = 'A passkey signs you in with your face, fingerprint or screen lock.';

function describePasskey({ createdAt, lastUsedAt }: PasskeySummary): string {
  const creationText = `Added ${formatTimestamp(createdAt, 'monthDayYear')}`;
  return lastUsedAt ? `${creationText}\nLast used ${formatTimeAgo(lastUsedAt)}` : creationText;
}

export function PasskeyList({ passkeys, onRemove }: PasskeyListProps) {
  const isOnline = useIsOnline();
  if (passkeys.length === 0) {
    return <EmptyState icon="key-outline" title="No passkeys yet" message={EXPLANATION} />;
  }

  return (
    <>
      <Text tone="secondary">{EXPLANATION}</Text>
      <ListGroup>
        {passkeys.map((passkey) => {
          const name = passkey.providerName ?? 'Passkey';
          return (
            <ListRow
              key={passkey.id}
              icon="key-outline"
              title={name}
              subtitle={describePasskey(passkey)}
              action={
                <IconButton
                  icon="trash-outline"
                  label={`Remove ${name}`}
                  tone="secondary"
                  disabled={!isOnline}
                  onPress={() => onRemove(passkey.id)}
                />
              }
            />
          );
        })}
      </ListGroup>
    </>
  );
}
