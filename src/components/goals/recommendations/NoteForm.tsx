import { Banner, Button, Card, FormTextField } from '@/components/common';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useZodForm } from '@/hooks/useZodForm';
import { noteFormSchema } from '@/utils/goals/formSchemas';

interface NoteFormProps {
  isUpdating: boolean;
  /** True when the language model did not produce the cards for the latest note. */
  wasIgnored: boolean;
  onSend: (note: string) => void;
}

export function NoteForm({ isUpdating, wasIgnored, onSend }: NoteFormProps) {
  const isOnline = useIsOnline();
  const form = useZodForm({
    schema: noteFormSchema,
    initialValues: { note: '' },
    onSubmit: ({ note }) => onSend(note),
  });

  return (
    <Card>
      <FormTextField
        form={form}
        name="note"
        label="Anything your coach should know?"
        placeholder="I work nights until the 20th"
        editable={isOnline}
        returnKeyType="send"
        onSubmitEditing={form.submitForm}
      />
      {wasIgnored && (
        <Banner message="Your coach couldn’t use your note this time. These goals come from your record alone." />
      )}
      {form.dirty && (
        <Button
          label="Update recommendations"
          variant="tonal"
          size="medium"
          loading={isUpdating}
          disabled={!isOnline}
          onPress={form.submitForm}
        />
      )}
    </Card>
  );
}
