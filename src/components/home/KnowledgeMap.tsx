import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { SubtopicMastery } from '@/services/api/generated';
import { MAX_FONT_SCALE, spacing } from '@/styles';
import { computeTileLayout, TILE_GAP } from '@/utils/progress/tileLayout';

import { MapTile } from './MapTile';

interface KnowledgeMapProps {
  subtopics: SubtopicMastery[];
  pendingKey: string | null;
  onDrill: (subtopic: string) => void;
}

export function KnowledgeMap({ subtopics, pendingKey, onDrill }: KnowledgeMapProps) {
  const { width, fontScale } = useWindowDimensions();
  const { columnCount, titleFontSize } = computeTileLayout(
    width - 2 * spacing.lg,
    Math.min(fontScale, MAX_FONT_SCALE),
  );
  // Rounded down, so that a floating-point error cannot wrap the last cell of a row.
  const cellPercent = Math.floor(10_000 / columnCount) / 100;

  return (
    <View testID="knowledge-map" style={styles.grid}>
      {subtopics.map((mastery) => (
        <View key={mastery.subtopic} style={[styles.cell, { width: `${cellPercent}%` }]}>
          <MapTile
            mastery={mastery}
            titleFontSize={titleFontSize}
            isStarting={pendingKey === mastery.subtopic}
            onPress={() => onDrill(mastery.subtopic)}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -TILE_GAP / 2 },
  cell: { padding: TILE_GAP / 2 },
});
