import { AiNotice, Banner, Card, SectionHeader, SourceLink, Text } from '@/components/common';
import type { Insight } from '@/services/api/generated';
import { makeStyles, spacing } from '@/styles';
import { getSiteName } from '@/utils/insights';

import { InsightHeading } from './InsightHeading';
import { TOPIC_CONTENT } from './topics';

export function InsightArticle({ insight }: { insight: Insight }) {
  const styles = useStyles();
  const { caution } = TOPIC_CONTENT[insight.topic];

  return (
    <>
      <Card variant="navy">
        <InsightHeading insight={insight} isLarge />
      </Card>
      <Card>
        <Text variant="overline" tone="secondary">
          Key points
        </Text>
        {insight.sentences.map((sentence, index) => (
          <Text key={index} selectable style={styles.sentence}>
            {sentence}
          </Text>
        ))}
        <AiNotice />
      </Card>
      <SectionHeader title="Read the source" />
      {insight.sources.map(({ name, url }) => (
        <SourceLink key={url} variant="card" title={name} subtitle={getSiteName(url)} url={url} />
      ))}
      {caution ? <Banner tone="primary" message={caution} /> : null}
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  sentence: { paddingLeft: spacing.md, borderLeftWidth: 2, borderLeftColor: colors.primary },
}));
