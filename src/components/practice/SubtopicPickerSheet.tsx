import { View } from 'react-native';

import { BottomSheet, Button, OptionRow, Text } from '@/components/common';
import type { SubtopicMastery } from '@/services/api/generated';
import { toggleItem } from '@/utils/toggleItem';

import { ScoreValue } from './ScoreRow';

interface SubtopicPickerSheetProps {
  title: string;
  options: SubtopicMastery[];
  /** Subtopics outside `options` are passed back to `onChange` unchanged. */
  chosenSubtopics: string[];
  onChange: (subtopics: string[]) => void;
  onClose: () => void;
}

export function SubtopicPickerSheet({
  title,
  options,
  chosenSubtopics,
  onChange,
  onClose,
}: SubtopicPickerSheetProps) {
  const otherSubtopics = chosenSubtopics.filter(
    (code) => !options.some(({ subtopic }) => subtopic === code),
  );

  return (
    <BottomSheet
      visible
      title={title}
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <View>
        <OptionRow
          role="checkbox"
          title="All subjects"
          selected={otherSubtopics.length === chosenSubtopics.length}
          onPress={() => onChange(otherSubtopics)}
        />
        {options.map(({ subtopic, shortTitle, score, attempts }) => (
          <OptionRow
            key={subtopic}
            role="checkbox"
            title={shortTitle}
            selected={chosenSubtopics.includes(subtopic)}
            onPress={() => onChange(toggleItem(chosenSubtopics, subtopic))}
            trailing={
              <Text variant="secondary" tone="secondary">
                {attempts > 0 ? <ScoreValue score={score} /> : 'Not started'}
              </Text>
            }
          />
        ))}
      </View>
    </BottomSheet>
  );
}
