import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { ActionSheet, ConfirmDialog, IconButton } from '@/components/common';
import { useErrorHandler } from '@/hooks/useErrorHandler';
import { useIsOnline } from '@/hooks/useIsOnline';

import { NameSheet } from './NameSheet';

interface OptionsMenuProps {
  kind: 'project' | 'conversation';
  name: string;
  onRename: (name: string) => Promise<unknown>;
  onDelete: () => Promise<unknown>;
}

const DELETED_CONTENTS = { project: 'conversations', conversation: 'messages' };

/** A button that opens the rename and delete actions of a project or a conversation. */
export function OptionsMenu({ kind, name, onRename, onDelete }: OptionsMenuProps) {
  const isOnline = useIsOnline();
  const handleError = useErrorHandler();
  const [overlay, setOverlay] = useState<'actions' | 'rename' | 'delete' | null>(null);
  const closeOverlay = () => setOverlay(null);
  const deletion = useMutation({
    mutationFn: onDelete,
    onError: handleError,
    onSettled: closeOverlay,
  });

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
      <ConfirmDialog
        visible={overlay === 'delete'}
        title={`Delete this ${kind}?`}
        message={`“${name}” and its ${DELETED_CONTENTS[kind]} will be deleted. This can’t be undone.`}
        confirmLabel="Delete"
        destructive
        loading={deletion.isPending}
        onConfirm={() => deletion.mutate()}
        onCancel={closeOverlay}
      />
    </>
  );
}
