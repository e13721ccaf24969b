import { useState } from 'react';

import {
  FieldError,
  ListGroup,
  NumberPicker,
  OptionRow,
  SectionHeader,
  ValueChip,
} from '@/components/common';
import type { Area, SubtopicMastery } from '@/services/api/generated';
import { AREA_LABELS, AREAS } from '@/utils/areas';
import { pluralize } from '@/utils/pluralize';
import { isValidChoice, type PracticeChoices } from '@/utils/practice/practiceChoices';
import { toggleItem } from '@/utils/toggleItem';

import { SubtopicPickerSheet } from './SubtopicPickerSheet';

const MODES = [
  { mode: 'weakAreas', title: 'Weak areas', subtitle: 'Where you have the most to gain' },
  { mode: 'subjects', title: 'Areas and subjects', subtitle: 'You choose what to study' },
  { mode: 'random', title: 'Random', subtitle: 'A shuffle of the areas you choose' },
] as const;

const SESSION_LENGTHS = [5, 10, 15, 20, 30, 40, 50];

interface PremiumPracticeFormProps {
  choices: PracticeChoices;
  mastery: SubtopicMastery[];
  onChange: (choices: PracticeChoices) => void;
}

export function PremiumPracticeForm({ choices, mastery, onChange }: PremiumPracticeFormProps) {
  const [pickerArea, setPickerArea] = useState<Area | null>(null);

  function renderSubtopicChip(area: Area) {
    if (choices.mode !== 'subjects' || !choices.areas.includes(area)) return null;
    const chosenCount = mastery.filter(
      (item) => item.area === area && choices.subtopics.includes(item.subtopic),
    ).length;
    const label = chosenCount > 0 ? pluralize(chosenCount, 'subject', 'subjects') : 'All subjects';
    return (
      <ValueChip
        label={label}
        aria-label={`${AREA_LABELS[area]}: ${label}`}
        onPress={() => setPickerArea(area)}
      />
    );
  }

  return (
    <>
      <SectionHeader title="Focus" variant="overline" />
      <ListGroup>
        {MODES.map(({ mode, ...texts }) => (
          <OptionRow
            key={mode}
            {...texts}
            role="radio"
            selected={choices.mode === mode}
            onPress={() => onChange({ ...choices, mode })}
          />
        ))}
      </ListGroup>
      {choices.mode !== 'weakAreas' && (
        <>
          <SectionHeader title="Areas" variant="overline" />
          <ListGroup>
            {AREAS.map((area) => (
              <OptionRow
                key={area}
                role="checkbox"
                title={AREA_LABELS[area]}
                selected={choices.areas.includes(area)}
                action={renderSubtopicChip(area)}
                onPress={() => onChange({ ...choices, areas: toggleItem(choices.areas, area) })}
              />
            ))}
          </ListGroup>
          {!isValidChoice(choices) && <FieldError message="Choose at least one area." />}
        </>
      )}
      <SectionHeader title="Questions" variant="overline" />
      <NumberPicker
        label="Number of questions"
        options={SESSION_LENGTHS}
        value={choices.length}
        onChange={(length) => onChange({ ...choices, length })}
      />
      {pickerArea && (
        <SubtopicPickerSheet
          title={`${AREA_LABELS[pickerArea]} subjects`}
          options={mastery.filter(({ area }) => area === pickerArea)}
          chosenSubtopics={choices.subtopics}
          onChange={(subtopics) => onChange({ ...choices, subtopics })}
          onClose={() => setPickerArea(null)}
        />
      )}
    </>
  );
}
