import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import type { z } from 'zod';

import { FormTextField } from '@/components/common';
import { DeleteAction } from '@/components/sync/DeleteAction';
import { OnlineFormScreen } from '@/components/sync/OnlineFormScreen';
import { useErrorHandler } from '@/hooks/useErrorHandler';
import { useFormExit } from '@/hooks/useFormExit';
import { useZodForm } from '@/hooks/useZodForm';
import type { ChecklistItem } from '@/services/api/generated';
import { zChecklistItem, zChecklistItemRequest } from '@/services/api/generated/zod.gen';
import {
  addChecklistItem,
  removeChecklistItem,
  saveChecklistItem,
} from '@/services/certificationService';
import { CERTIFICATION_ERROR_MESSAGES } from '@/utils/certification/checklistText';
import { createTextSchema } from '@/utils/textSchema';

import { ItemProgressFields } from './ItemProgressFields';

const itemSchema = zChecklistItem.pick({ status: true, doneAt: true, plannedOn: true }).extend({
  label: createTextSchema(zChecklistItemRequest.shape.label, 'Give this step a name.'),
});

const NEW_ITEM_VALUES = { label: '', status: 'todo', doneAt: null, plannedOn: null } as const;

/** Edits `item`, or adds a step when there is none. */
export function CustomItemForm({ item }: { item?: ChecklistItem }) {
  const handleError = useErrorHandler(CERTIFICATION_ERROR_MESSAGES);
  // One id for every attempt, so that a retry after a lost reply adds one item.
  const [newItemId] = useState(randomUUID);
  const form = useZodForm({
    schema: itemSchema,
    initialValues: item ?? NEW_ITEM_VALUES,
    onSubmit: (values) => saveItem(values).catch(handleError),
  });
  const { discardDialog, closeForm } = useFormExit(form);

  async function saveItem(values: z.output<typeof itemSchema>) {
    if (item) await saveChecklistItem(item.id, values);
    else await addChecklistItem({ id: newItemId, ...values });
    closeForm(item ? 'Step saved' : 'Step added to your checklist');
  }

  return (
    <OnlineFormScreen
      title={item ? 'Edit step' : 'New step'}
      submitLabel={item ? 'Save step' : 'Add step'}
      form={form}
      headerAction={
        item && (
          <DeleteAction
            noun="step"
            message={`“${item.label}” is removed from your checklist.`}
            onDelete={() => removeChecklistItem(item.id)}
            onDeleted={() => closeForm('Step deleted')}
          />
        )
      }
    >
      <FormTextField
        form={form}
        name="label"
        label="Step name"
        placeholder="Register in IACRA"
        autoFocus={!item}
        returnKeyType="done"
      />
      <ItemProgressFields
        value={form.values}
        onChange={(changes) => form.setValues({ ...form.values, ...changes })}
      />
      {discardDialog}
    </OnlineFormScreen>
  );
}
