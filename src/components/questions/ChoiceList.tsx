import { StyleSheet, View } from 'react-native';

import type { BankQuestion } from '@/services/api/generated';
import { spacing } from '@/styles';
import { playHaptic } from '@/utils/haptics';
import { getChoiceLetter } from '@/utils/practice/choiceOrder';

import { ChoiceRow, type ChoiceState } from './ChoiceRow';

interface ChoiceListProps {
  question: BankQuestion;
  /** The bank indexes of the choices, in display order. */
  order: number[];
  /** In the bank's order, as is the argument of `onChoose`. */
  chosenIndex?: number | null;
  /** Marks the right and the wrong choice, and disables all three. */
  isRevealed?: boolean;
  onChoose?: (chosenIndex: number) => void;
}

export function ChoiceList({
  question,
  order,
  chosenIndex,
  isRevealed,
  onChoose,
}: ChoiceListProps) {
  function getState(bankIndex: number): ChoiceState {
    if (!isRevealed) return bankIndex === chosenIndex ? 'selected' : 'idle';
    if (bankIndex === question.correctIndex) return 'correct';
    return bankIndex === chosenIndex ? 'wrong' : 'dimmed';
  }

  function selectChoice(bankIndex: number): void {
    void playHaptic('selection');
    onChoose?.(bankIndex);
  }

  return (
    <View role="radiogroup" aria-label="Choices" style={styles.list}>
      {order.map((bankIndex, displayIndex) => (
        <ChoiceRow
          key={bankIndex}
          letter={getChoiceLetter(displayIndex)}
          text={question.choices[bankIndex] ?? ''}
          state={getState(bankIndex)}
          isChosen={bankIndex === chosenIndex}
          onPress={onChoose && !isRevealed ? () => selectChoice(bankIndex) : undefined}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
});
