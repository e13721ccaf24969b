import { useState } from 'react';

import { MissingRecordScreen } from '@/components/sync/MissingRecordScreen';
import type { ScreenProps } from '@/navigation/routes';
import type { Certification } from '@/services/api/generated';

import { BuiltInItemDetail } from './BuiltInItemDetail';
import { CertificationLoader } from './CertificationLoader';
import { CustomItemForm } from './CustomItemForm';

export function ChecklistItemScreen({ route }: ScreenProps<'ChecklistItem'>) {
  const { itemId } = route.params;
  return (
    <CertificationLoader title="Certification">
      {(certification) => (
        <ItemContent key={itemId} itemId={itemId} certification={certification} />
      )}
    </CertificationLoader>
  );
}

function ItemContent({ itemId, certification }: { itemId: string; certification: Certification }) {
  const currentItem = certification.items.find(({ id }) => id === itemId);
  // Keeps a deleted item on screen during the closing transition.
  const [initialItem] = useState(currentItem);
  const item = currentItem ?? initialItem;

  if (!item) {
    return (
      <MissingRecordScreen
        title="That step isn’t on your checklist"
        message="It was deleted, or it no longer applies to your path."
      />
    );
  }
  if (item.key === 'custom') return <CustomItemForm item={item} />;
  return <BuiltInItemDetail item={item} certification={certification} />;
}
