import { Button, ListGroup, ListRow } from '@/components/common';
import type { OpenSession } from '@/types/practice';
import { SESSION_KIND_LABELS } from '@/utils/practice/sessionRules';
import { describeAnswerCount } from '@/utils/practice/sessionText';

interface ResumeSessionCardProps {
  session: OpenSession;
  isResuming: boolean;
  onResume: () => void;
}

export function ResumeSessionCard({ session, isResuming, onResume }: ResumeSessionCardProps) {
  return (
    <ListGroup>
      <ListRow
        title={SESSION_KIND_LABELS[session.kind]}
        subtitle={describeAnswerCount(session)}
        action={
          <Button
            label="Resume"
            variant="tonal"
            size="pill"
            loading={isResuming}
            onPress={onResume}
          />
        }
      />
    </ListGroup>
  );
}
