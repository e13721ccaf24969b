import { z } from 'zod';

import { BottomSheet, Button, FormTextField } from '@/components/common';
import { useErrorHandler } from '@/hooks/useErrorHandler';
import { useZodForm } from '@/hooks/useZodForm';
import { zProjectRequest } from '@/services/api/generated/zod.gen';

interface NameSheetProps {
  visible: boolean;
  title: string;
  submitLabel: string;
  initialName?: string;
  placeholder?: string;
  onSubmit: (name: string) => Promise<unknown>;
  onClose: () => void;
}

const MAX_NAME_LENGTH = zProjectRequest.shape.name.maxLength ?? undefined;
const nameSchema = z.object({ name: z.string().trim().min(1, 'Enter a name.') });

/** Names a project or a conversation. The sheet keeps its text when `onSubmit` fails. */
export function NameSheet({
  visible,
  title,
  submitLabel,
  initialName = '',
  placeholder,
  onSubmit,
  onClose,
}: NameSheetProps) {
  const handleError = useErrorHandler();
  const form = useZodForm({
    schema: nameSchema,
    initialValues: { name: initialName },
    enableReinitialize: true,
    onSubmit: ({ name }, { resetForm }) =>
      onSubmit(name).then(() => {
        onClose();
        resetForm();
      }, handleError),
  });

  function discardChanges() {
    onClose();
    form.resetForm();
  }

  return (
    <BottomSheet
      visible={visible}
      title={title}
      isDirty={form.dirty}
      onClose={discardChanges}
      footer={<Button label={submitLabel} loading={form.isSubmitting} onPress={form.submitForm} />}
    >
      <FormTextField
        form={form}
        name="name"
        label="Name"
        placeholder={placeholder}
        maxLength={MAX_NAME_LENGTH}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => !form.isSubmitting && form.submitForm()}
      />
    </BottomSheet>
  );
}
