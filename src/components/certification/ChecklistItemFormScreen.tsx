import { CustomItemForm } from './CustomItemForm';

export function ChecklistItemFormScreen() {
  return <CustomItemForm />;
}
