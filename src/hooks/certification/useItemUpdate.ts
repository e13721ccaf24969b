import { useMutation } from '@tanstack/react-query';

import { useErrorHandler } from '@/hooks/useErrorHandler';
import type { ChecklistItem } from '@/services/api/generated';
import { saveChecklistItem } from '@/services/certificationService';
import { CERTIFICATION_ERROR_MESSAGES } from '@/utils/certification/checklistText';

export type ItemProgress = Pick<ChecklistItem, 'status' | 'doneAt' | 'plannedOn'>;

/** Saves changes to `item`. `displayedItem` includes them while the request is in flight. */
export function useItemUpdate(item: ChecklistItem) {
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (changes: Partial<ItemProgress>) => saveChecklistItem(item.id, changes),
    // Changes to one item reach the server in order.
    scope: { id: `checklistItem:${item.id}` },
    onError: useErrorHandler(CERTIFICATION_ERROR_MESSAGES),
  });

  return {
    displayedItem: isPending ? { ...item, ...variables } : item,
    isSaving: isPending,
    updateItem: mutate,
  };
}
