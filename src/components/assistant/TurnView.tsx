import { memo } from 'react';
import { View } from 'react-native';

import { AiNotice, Banner, Logo, Row, SourceLink, Text } from '@/components/common';
import { useTheme } from '@/contexts/ThemeContext';
import { makeStyles, radii, spacing } from '@/styles';
import { parseReply } from '@/utils/assistant/replyMarkup';
import type { ChatTurn, Prompt } from '@/utils/assistant/turns';
import { formatDate } from '@/utils/dates';

import { ChatSkeleton } from './ChatSkeleton';
import { PromptChips } from './PromptChips';
import { ReplyBlockView } from './ReplyBlockView';

interface TurnViewProps extends ChatTurn {
  isLatest: boolean;
  canSend: boolean;
  onSend: (text: string) => void;
  onRetry: (prompt: Prompt) => void;
}

const DEFAULT_FAILURE_MESSAGE = 'The answer didn’t finish. A failed answer doesn’t use a message.';
const FAILURE_MESSAGES: Partial<Record<string, string>> = {
  network_error: 'The connection dropped. A failed answer doesn’t use a message.',
  timeout: 'The answer took too long. A failed answer doesn’t use a message.',
  assistant_message_limit_reached: 'Not sent: you had no messages left.',
  not_found: 'Not sent: this project was deleted on another device.',
  project_full: 'Not sent: this project is full. Delete a conversation or use another project.',
};

export const TurnView = memo(function TurnView({
  prompt,
  reply,
  isLatest,
  canSend,
  onSend,
  onRetry,
}: TurnViewProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isStreaming = reply.status === 'streaming';
  const blocks = parseReply(reply.text);
  const followUps = isLatest ? reply.followUps : [];
  // A drill's follow-ups are its choice letters, which the choices send themselves.
  const chipPrompts = followUps.filter((text) => !blocks.some(({ marker }) => marker === text));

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
      {blocks.map((block, index) => (
        <ReplyBlockView
          key={index}
          {...block}
          showsCitations={reply.status !== 'failed'}
          onChoose={canSend && followUps.includes(block.marker) ? onSend : undefined}
        />
      ))}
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
          action={canSend ? { label: 'Retry', onPress: () => onRetry(prompt) } : undefined}
        />
      )}
      {reply.text !== '' && <AiNotice />}
      {chipPrompts.length > 0 && (
        <PromptChips prompts={chipPrompts} canSend={canSend} onSend={onSend} />
      )}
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
