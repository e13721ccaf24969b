import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/common';
import { useTheme } from '@/contexts/ThemeContext';
import { radii, spacing, type Colors } from '@/styles';

export type ChoiceState = 'idle' | 'selected' | 'correct' | 'wrong' | 'dimmed';

type ChoiceColors = Record<'border' | 'background' | 'badge' | 'letter', keyof Colors>;

const STATE_COLORS: Record<ChoiceState, ChoiceColors> = {
  idle: { border: 'border', background: 'surface', badge: 'surfaceMuted', letter: 'textSecondary' },
  selected: {
    border: 'primary',
    background: 'primaryContainer',
    badge: 'primary',
    letter: 'surface',
  },
  correct: {
    border: 'successFill',
    background: 'successContainer',
    badge: 'success',
    letter: 'surface',
  },
  wrong: {
    border: 'dangerFill',
    background: 'dangerContainer',
    badge: 'danger',
    letter: 'surface',
  },
  dimmed: {
    border: 'surfaceMuted',
    background: 'surface',
    badge: 'surfaceMuted',
    letter: 'textSecondary',
  },
};

const RESULT_LABELS: Partial<Record<ChoiceState, string>> = {
  correct: ' (right answer)',
  wrong: ' (your answer, wrong)',
};

const BADGE_SIZE = 32;
// The letter must fit in its badge.
const LETTER_MAX_FONT_SCALE = 1.2;

interface ChoiceRowProps {
  letter: string;
  text: string;
  state: ChoiceState;
  isChosen: boolean;
  /** Without a handler, the row is disabled. */
  onPress?: () => void;
}

export function ChoiceRow({ letter, text, state, isChosen, onPress }: ChoiceRowProps) {
  const { colors } = useTheme();
  const stateColors = STATE_COLORS[state];

  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      aria-label={`${letter}. ${text}${RESULT_LABELS[state] ?? ''}`}
      disabled={!onPress}
      onPress={onPress}
      style={[
        styles.row,
        {
          borderColor: colors[stateColors.border],
          backgroundColor: colors[stateColors.background],
        },
      ]}
    >
      <View style={[styles.badge, { backgroundColor: colors[stateColors.badge] }]}>
        <Text
          variant="number"
          color={colors[stateColors.letter]}
          maxFontSizeMultiplier={LETTER_MAX_FONT_SCALE}
        >
          {letter}
        </Text>
      </View>
      <Text
        variant="bodyLarge"
        weight="medium"
        tone={state === 'dimmed' ? 'secondary' : 'default'}
        style={styles.text}
      >
        {text}
      </Text>
      {/* The slot is always present, so that the text does not reflow when the icon appears. */}
      <View style={styles.resultIcon}>
        {state === 'correct' && <Icon name="checkmark-circle" size={spacing.xxl} tone="success" />}
        {state === 'wrong' && <Icon name="close-circle" size={spacing.xxl} tone="danger" />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.md,
    borderWidth: 2,
    borderRadius: radii.button,
  },
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: radii.pill,
  },
  text: { flex: 1, marginLeft: spacing.md, marginRight: spacing.xs },
  resultIcon: { width: spacing.xxl },
});
