import { View } from 'react-native';

import { Chip, Row, Text } from '@/components/common';
import { makeStyles, radii, spacing } from '@/styles';
import { parseReply, type ReplyBlock, type ReplySpan } from '@/utils/assistant/replyMarkup';

function Span({ kind, text }: ReplySpan) {
  const styles = useStyles();
  if (kind === 'text') return text;
  if (kind === 'bold') return <Text weight="semibold">{text}</Text>;
  return (
    <>
      {'\u00A0'}
      <View aria-label={`Source ${text}`} style={styles.citation}>
        <Text variant="caption" weight="semibold" tone="primary">
          {text}
        </Text>
      </View>
    </>
  );
}

function Block({ kind, marker, spans }: ReplyBlock) {
  const styles = useStyles();
  const content = (
    <Text variant={kind === 'quote' ? 'body' : 'bodyLarge'} style={styles.content}>
      {spans.map((span, index) => (
        <Span key={index} {...span} />
      ))}
    </Text>
  );

  if (kind === 'paragraph') return content;
  if (kind === 'quote') return <View style={styles.quote}>{content}</View>;
  return (
    <Row align="flex-start">
      {kind === 'choice' ? <Chip label={marker} /> : <Text variant="bodyLarge">{marker}</Text>}
      {content}
    </Row>
  );
}

export function ReplyText({ text, showsCitations }: { text: string; showsCitations: boolean }) {
  return parseReply(text).map((block, index) => (
    <Block
      key={index}
      {...block}
      spans={block.spans.filter((span) => showsCitations || span.kind !== 'citation')}
    />
  ));
}

const useStyles = makeStyles(({ colors }) => ({
  content: { flexShrink: 1 },
  citation: {
    alignItems: 'center',
    minWidth: spacing.lg + 2,
    borderRadius: radii.chip - 2,
    backgroundColor: colors.primaryContainer,
  },
  quote: { padding: spacing.md, borderRadius: radii.field, backgroundColor: colors.surfaceMuted },
}));
