import { memo } from 'react';
import { View } from 'react-native';

import { AiNotice, Banner, Logo, Row, SourceLink, Text } from '@/components/common';
import { useTheme } from '@/contexts/ThemeContext';
import { makeStyles, radii, spacing } from '@/styles';
import type { ChatTurn, Prompt } from '@/utils/assistant/turns';
import { formatDate } from '@/utils/dates';

import { ChatSkeleton } from './ChatSkeleton';
import { ReplyText } from './ReplyText';

interface TurnViewProps extends ChatTurn {
  canRetry: boolean;
  onRetry: (prompt: Prompt) => void;
}

const DEFAULT_FAILURE_MESSAGE = 'The answer didn’t finish. A failed answer doesn’t use a message.';
const FAILURE_MESSAGES: Partial<Record<string, string>> = {
  network_error: 'The connection dropped. A failed answer doesn’t use a message.',
  timeout: 'The answer took too long. A failed answer doesn’t use a message.',
  assistant_message_limit_reached: 'Not sent: you had no messages left.',
  project_full: 'Not sent: this project is full. Delete a conversation or use another project.',
};

export const TurnView = memo(function TurnView({
  prompt,
  reply,
  canRetry,
  onRetry,
}: TurnViewProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isStreaming = reply.status === 'streaming';

  return (
    <View testID="chat-turn" style={styles.turn}>
      <View style={styles.promptBubble}>
        <Text selectable variant="bodyLarge" color={colors.onPrimary}>
          {prompt.text}
        </Text>
      </View>
      <Row>
        <Logo size={22} />
        <Text variant="overline" tone="secondary" aria-live="polite" style={styles.author}>
          {isStreaming ? 'Assistant is writing…' : 'Assistant'}
        </Text>
      </Row>
      {isStreaming && reply.text === '' && <ChatSkeleton isReplyOnly />}
      <ReplyText text={reply.text} showsCitations={reply.status !== 'failed'} />
      {reply.sources.length > 0 && (
        <View style={styles.sources}>
          {reply.sources.map((source, index) => (
            <SourceLink
              key={index}
              variant="card"
              citationNumber={index + 1}
              title={source.title}
              subtitle={`${source.section}\nLast reviewed ${formatDate(source.lastReviewedAt, 'monthDayYear')}`}
              url={source.url}
            />
          ))}
        </View>
      )}
      {reply.status === 'failed' && (
        <Banner
          tone="danger"
          message={FAILURE_MESSAGES[reply.errorCode ?? ''] ?? DEFAULT_FAILURE_MESSAGE}
          action={canRetry ? { label: 'Retry', onPress: () => onRetry(prompt) } : undefined}
        />
      )}
      {reply.text !== '' && <AiNotice />}
    </View>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  turn: { gap: spacing.md },
  promptBubble: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.navyCard,
    borderBottomRightRadius: spacing.xs,
    backgroundColor: colors.primary,
  },
  author: { flexShrink: 1 },
  sources: { gap: spacing.sm },
}));
