import type { FormikProps } from 'formik';
import { useRef } from 'react';
import { View, type TextInputInstance } from 'react-native';

import {
  DateField,
  FieldError,
  FormTextField,
  Row,
  SegmentedControl,
  Text,
} from '@/components/common';
import type { LogEntry } from '@/services/api/generated';
import type { CalendarDate } from '@/utils/dates';
import { CATEGORY_OPTIONS } from '@/utils/log/categories';
import { suggestRecentValues } from '@/utils/log/entries';
import { EARLIEST_ENTRY_DATE, type EntryFormValues } from '@/utils/log/entrySchema';
import { formatHours, parseHours } from '@/utils/log/hours';

import { SuggestionField } from './SuggestionField';

interface EntryFieldsProps {
  form: FormikProps<EntryFormValues>;
  /** Newest first. Their aircraft and supervisors are suggested. */
  recentEntries: LogEntry[];
  today: CalendarDate;
}

const COMMON_HOURS = ['0.5', '1', '2', '4', '8'];

export function EntryFields({ form, recentEntries, today }: EntryFieldsProps) {
  const hoursRef = useRef<TextInputInstance>(null);
  const aircraftRef = useRef<TextInputInstance>(null);
  const supervisorRef = useRef<TextInputInstance>(null);
  const notesRef = useRef<TextInputInstance>(null);
  const { date, category, aircraft, supervisor } = form.values;
  const hours = parseHours(form.values.hours);

  return (
    <>
      <View>
        <Row wrap justify="space-between">
          <Text variant="label">Date</Text>
          <DateField
            label="Date"
            value={date}
            dateFormat="monthDayYear"
            minimumDate={EARLIEST_ENTRY_DATE}
            maximumDate={today}
            onChange={(value) => form.setFieldValue('date', value)}
          />
        </Row>
        <FieldError message={form.errors.date} />
      </View>
      <SegmentedControl
        label="Category"
        options={CATEGORY_OPTIONS}
        value={category}
        onChange={(value) => form.setFieldValue('category', value)}
      />
      <SuggestionField
        form={form}
        name="task"
        label="Task"
        placeholder="What did you work on?"
        multiline
        nextFieldRef={hoursRef}
      />
      <SuggestionField
        ref={hoursRef}
        form={form}
        name="hours"
        label="Hours"
        hint={
          hours ? `Saves as ${formatHours(hours)} h` : 'For an hour and a half, type 1.5 or 1:30'
        }
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        suggestions={COMMON_HOURS}
        nextFieldRef={aircraftRef}
      />
      <SuggestionField
        ref={aircraftRef}
        form={form}
        name="aircraft"
        label="Aircraft (optional)"
        placeholder="Make, model and N-number"
        autoCapitalize="words"
        autoCorrect={false}
        suggestions={suggestRecentValues(recentEntries, 'aircraft', aircraft)}
        nextFieldRef={supervisorRef}
      />
      <SuggestionField
        ref={supervisorRef}
        form={form}
        name="supervisor"
        label="Supervisor (optional)"
        placeholder="Who can sign for this work?"
        autoCapitalize="words"
        autoCorrect={false}
        suggestions={suggestRecentValues(recentEntries, 'supervisor', supervisor)}
        nextFieldRef={notesRef}
      />
      <FormTextField
        ref={notesRef}
        form={form}
        name="notes"
        label="Notes (optional)"
        placeholder="Work order, manual reference, parts"
        multiline
      />
    </>
  );
}
