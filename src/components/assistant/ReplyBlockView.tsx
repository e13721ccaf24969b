import { View } from 'react-native';

import { Card, Chip, Row, Text } from '@/components/common';
import { makeStyles, radii, spacing } from '@/styles';
import type { ReplyBlock, ReplySpan } from '@/utils/assistant/replyMarkup';

interface ReplyBlockViewProps extends ReplyBlock {
  showsCitations: boolean;
  /** Makes a choice pressable. Receives its letter. */
  onChoose?: (letter: string) => void;
}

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

export function ReplyBlockView({
  kind,
  marker,
  spans,
  showsCitations,
  onChoose,
}: ReplyBlockViewProps) {
  const styles = useStyles();
  const visibleSpans = spans.filter((span) => showsCitations || span.kind !== 'citation');
  const content = (
    <Text variant={kind === 'quote' ? 'body' : 'bodyLarge'} style={styles.content}>
      {visibleSpans.map((span, index) => (
        <Span key={index} {...span} />
      ))}
    </Text>
  );

  if (kind === 'paragraph') return content;
  if (kind === 'quote') return <View style={styles.quote}>{content}</View>;
  if (kind === 'choice') {
    return (
      <Card onPress={onChoose && (() => onChoose(marker))} style={styles.choice}>
        <Chip label={marker} tone={onChoose ? 'primary' : 'neutral'} />
        {content}
      </Card>
    );
  }
  return (
    <Row align="flex-start">
      <Text variant="bodyLarge">{marker}</Text>
      {content}
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  content: { flexShrink: 1 },
  citation: {
    alignItems: 'center',
    minWidth: spacing.lg + 2,
    borderRadius: radii.chip - 2,
    backgroundColor: colors.primaryContainer,
  },
  choice: { flexDirection: 'row', padding: spacing.md, borderRadius: radii.button },
  quote: { padding: spacing.md, borderRadius: radii.field, backgroundColor: colors.surfaceMuted },
}));
