import { View } from 'react-native';

import { BottomSheet, Button, OptionRow } from '@/components/common';
import type { SubtopicMastery } from '@/services/api/generated';
import { toggleItem } from '@/utils/toggleItem';

import { MasteryValue } from './ScoreRow';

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
        {options.map((mastery) => (
          <OptionRow
            key={mastery.subtopic}
            role="checkbox"
            title={mastery.shortTitle}
            selected={chosenSubtopics.includes(mastery.subtopic)}
            onPress={() => onChange(toggleItem(chosenSubtopics, mastery.subtopic))}
            trailing={<MasteryValue mastery={mastery} />}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
