import { ActivityIndicator, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Icon, Row, Text, Touchable, type IconName } from '@/components/common';
import { useTheme } from '@/contexts/ThemeContext';
import { useAnimatedScore } from '@/hooks/progress/useAnimatedScore';
import type { MasteryBand, SubtopicMastery } from '@/services/api/generated';
import { makeStyles, radii, spacing } from '@/styles';
import { BAND_TONES, toPercent } from '@/utils/practice/mastery';
import { TILE_INSET } from '@/utils/progress/tileLayout';

const BAND_ICONS: Record<MasteryBand, IconName> = {
  red: 'alert-circle',
  amber: 'contrast',
  green: 'checkmark-circle',
};

const BORDER_WIDTH = 1;

const RIVET_POSITIONS = [
  { top: spacing.xs, left: spacing.xs },
  { top: spacing.xs, right: spacing.xs },
  { bottom: spacing.xs, left: spacing.xs },
  { bottom: spacing.xs, right: spacing.xs },
];

interface MapTileProps {
  mastery: SubtopicMastery;
  titleFontSize: number;
  isStarting: boolean;
  onPress: () => void;
}

export function MapTile({ mastery, titleFontSize, isStarting, onPress }: MapTileProps) {
  const styles = useStyles();
  const { shortTitle, band } = mastery;
  const tone = BAND_TONES[band];
  const toneColors = useTheme().tones[tone];
  const hasAttempts = mastery.attempts > 0;
  const score = toPercent(mastery.score);
  const fillPercent = useAnimatedScore(hasAttempts ? score : 0);
  const fillStyle = useAnimatedStyle(() => ({ height: `${fillPercent.get()}%` as const }));

  return (
    <Touchable
      aria-label={`${shortTitle}, ${hasAttempts ? `mastery ${score}, ${band}` : 'not started'}`}
      accessibilityHint="Starts a drill"
      aria-busy={isStarting}
      onPress={() => onPress()}
      style={[styles.tile, { borderColor: toneColors.fill }, !hasAttempts && styles.hollow]}
    >
      <View style={styles.fillBounds}>
        <Animated.View style={[{ backgroundColor: toneColors.container }, fillStyle]} />
      </View>
      {RIVET_POSITIONS.map((position, index) => (
        <View key={index} style={[styles.rivet, position, { backgroundColor: toneColors.fill }]} />
      ))}
      <Text variant="caption" weight="semibold" style={{ fontSize: titleFontSize }}>
        {shortTitle}
      </Text>
      <Row gap="xs" justify="space-between" style={styles.status}>
        {hasAttempts && (
          <Text variant="headline" tone={tone}>
            {score}
          </Text>
        )}
        {isStarting && <ActivityIndicator color={toneColors.text} />}
        {!isStarting && hasAttempts && <Icon name={BAND_ICONS[band]} size={16} tone={tone} />}
        {!isStarting && !hasAttempts && (
          <Text variant="caption" weight="medium" tone={tone}>
            Not started
          </Text>
        )}
      </Row>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.xs,
    minHeight: 88,
    paddingTop: TILE_INSET,
    paddingBottom: spacing.xs,
    paddingHorizontal: TILE_INSET - BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
    borderStyle: 'solid',
    borderRadius: radii.tile,
    backgroundColor: colors.surface,
  },
  hollow: { borderStyle: 'dashed' },
  fillBounds: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: radii.tile - BORDER_WIDTH,
  },
  rivet: { position: 'absolute', width: 3, height: 3, borderRadius: radii.pill, opacity: 0.75 },
  status: { minHeight: 30 },
}));
