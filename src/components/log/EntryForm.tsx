import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Banner, Button, IconButton, Row } from '@/components/common';
import { Screen, StackHeader, type ScreenScrollRef } from '@/components/layout';
import { useToday } from '@/hooks/useToday';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useZodForm } from '@/hooks/useZodForm';
import type { ScreenProps } from '@/navigation/routes';
import type { LogEntry } from '@/services/api/generated';
import { addEntry, editEntry } from '@/services/log/logWrites';
import { showToast } from '@/store/toastStore';
import type { LocalLogEntry } from '@/utils/log/entries';
import {
  createEntrySchema,
  type EntryContent,
  type EntryFormValues,
} from '@/utils/log/entrySchema';

import { DeleteEntryDialog } from './DeleteEntryDialog';
import { EntryFields } from './EntryFields';

interface EntryFormProps {
  /** Undefined when the form adds an entry. */
  editedEntry: LocalLogEntry | undefined;
  otherEntries: LogEntry[];
  initialValues: EntryFormValues;
}

export function EntryForm({ editedEntry, otherEntries, initialValues }: EntryFormProps) {
  const navigation = useNavigation<ScreenProps<'LogEntryForm'>['navigation']>();
  const today = useToday();
  const scrollRef = useRef<ScreenScrollRef>(null);
  const [entryToDelete, setEntryToDelete] = useState<LogEntry | null>(null);
  const schema = createEntrySchema(otherEntries, today);
  const form = useZodForm({ schema, initialValues, onSubmit: saveContent });
  const { discardDialog, allowNavigation } = useDiscardGuard(form.dirty, submitForm);

  function closeForm() {
    allowNavigation();
    navigation.goBack();
  }

  function saveContent(content: EntryContent): void {
    // A second tap on Save can arrive while the screen is closing.
    if (!navigation.isFocused()) return;
    if (!editedEntry) addEntry(content);
    else if (form.dirty || editedEntry.rejectionReason) editEntry(editedEntry, content);
    showToast({ message: editedEntry ? 'Entry saved' : 'Entry added', tone: 'success' });
    closeForm();
  }

  async function submitForm(): Promise<void> {
    const errors = await form.validateForm();
    await form.submitForm();
    if (errors.date || errors.task || errors.hours) scrollRef.current?.scrollTo({ y: 0 });
    else if (Object.keys(errors).length > 0) scrollRef.current?.scrollToEnd();
  }

  const header = (
    <StackHeader
      title={editedEntry ? 'Edit entry' : 'New entry'}
      actions={
        editedEntry && (
          <IconButton
            icon="trash-outline"
            label="Delete entry"
            tone="danger"
            onPress={() => setEntryToDelete(editedEntry)}
          />
        )
      }
    />
  );
  const footer = (
    <Row wrap>
      {editedEntry && (
        <Button
          label="Duplicate"
          variant="tonal"
          onPress={() => navigation.replace('LogEntryForm', { duplicatedEntryId: editedEntry.id })}
          style={styles.button}
        />
      )}
      <Button
        label="Save entry"
        loading={form.isSubmitting}
        onPress={submitForm}
        style={styles.button}
      />
    </Row>
  );

  return (
    <Screen header={header} footer={footer} scrollRef={scrollRef}>
      {editedEntry?.rejectionReason && (
        <Banner
          tone="danger"
          title="This entry wasn’t saved to your account"
          message={editedEntry.rejectionReason}
        />
      )}
      <EntryFields form={form} recentEntries={otherEntries} today={today} />
      <DeleteEntryDialog
        entry={entryToDelete}
        onClose={() => setEntryToDelete(null)}
        onDeleted={closeForm}
      />
      {discardDialog}
    </Screen>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
