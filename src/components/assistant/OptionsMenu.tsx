import { useState } from 'react';

import { ActionSheet, IconButton } from '@/components/common';
import { DeleteDialog, type DeletionProps } from '@/components/sync/DeleteDialog';
import { useIsOnline } from '@/hooks/useIsOnline';

import { NameSheet } from './NameSheet';

interface OptionsMenuProps extends Pick<DeletionProps, 'onDelete' | 'onDeleted'> {
  kind: 'project' | 'conversation';
  name: string;
  onRename: (name: string) => Promise<unknown>;
}

const DELETED_CONTENTS = { project: 'conversations', conversation: 'messages' };

/** A button that opens the rename and delete actions of a project or a conversation. */
export function OptionsMenu({ kind, name, onRename, onDelete, onDeleted }: OptionsMenuProps) {
  const isOnline = useIsOnline();
  const [overlay, setOverlay] = useState<'actions' | 'rename' | 'delete' | null>(null);
  const closeOverlay = () => setOverlay(null);

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={`Options for ${name}`}
        disabled={!isOnline}
        onPress={() => setOverlay('actions')}
      />
      <ActionSheet
        visible={overlay === 'actions'}
        title={name}
        onClose={closeOverlay}
        actions={[
          { label: `Rename ${kind}`, icon: 'pencil-outline', onPress: () => setOverlay('rename') },
          {
            label: `Delete ${kind}`,
            icon: 'trash-outline',
            destructive: true,
            onPress: () => setOverlay('delete'),
          },
        ]}
      />
      <NameSheet
        visible={overlay === 'rename'}
        title={`Rename ${kind}`}
        submitLabel="Save"
        initialName={name}
        onSubmit={onRename}
        onClose={closeOverlay}
      />
      <DeleteDialog
        visible={overlay === 'delete'}
        noun={kind}
        message={`“${name}” and its ${DELETED_CONTENTS[kind]} will be deleted. This can’t be undone.`}
        onDelete={onDelete}
        onDeleted={onDeleted}
        onClose={closeOverlay}
      />
    </>
  );
}
