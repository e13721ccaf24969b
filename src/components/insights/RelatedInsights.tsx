import { ListGroup, ListRow, SectionHeader } from '@/components/common';
import type { Insight } from '@/services/api/generated';
import { formatInsightDate } from '@/utils/insights';

const MAX_ROW_COUNT = 3;

interface RelatedInsightsProps {
  insights: Insight[];
  onSelect: (insightId: string) => void;
}

export function RelatedInsights({ insights, onSelect }: RelatedInsightsProps) {
  if (insights.length === 0) return null;
  return (
    <>
      <SectionHeader title="More like this" />
      <ListGroup>
        {insights.slice(0, MAX_ROW_COUNT).map((insight) => (
          <ListRow
            key={insight.id}
            title={insight.headline}
            subtitle={formatInsightDate(insight)}
            onPress={() => onSelect(insight.id)}
          />
        ))}
      </ListGroup>
    </>
  );
}
