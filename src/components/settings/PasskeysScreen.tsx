import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { Button, ConfirmDialog, SkeletonList } from '@/components/common';
import { Screen, StackHeader } from '@/components/layout';
import { OfflineBanner } from '@/components/sync/OfflineBanner';
import { QueryFallback } from '@/components/sync/QueryFallback';
import { usePlatformServices } from '@/contexts/PlatformServicesContext';
import { useAccount } from '@/hooks/useAccount';
import { useErrorHandler } from '@/hooks/useErrorHandler';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { ScreenProps } from '@/navigation/routes';
import { addPasskey, passkeysQuery, removePasskey } from '@/services/account/passkeyService';
import type { IdentityProof } from '@/services/api/generated';
import { showToast } from '@/store/toastStore';

import { ConfirmIdentitySheet } from './ConfirmIdentitySheet';
import { PasskeyList } from './PasskeyList';

const LAST_METHOD_MESSAGE = 'Add a password or another passkey before you remove this one.';

export function PasskeysScreen({ navigation }: ScreenProps<'Passkeys'>) {
  const { hasPassword } = useAccount();
  const { passkeys } = usePlatformServices();
  const isOnline = useIsOnline();
  const query = useQuery(passkeysQuery);
  const [isAdding, setIsAdding] = useState(false);
  const [passkeyIdToRemove, setPasskeyIdToRemove] = useState<string | null>(null);
  const closeDialog = () => setPasskeyIdToRemove(null);
  const removal = useMutation({
    mutationFn: removePasskey,
    onSuccess: () => showToast({ message: 'Passkey removed' }),
    onError: useErrorHandler({ last_sign_in_method: LAST_METHOD_MESSAGE }),
    onSettled: closeDialog,
  });
  const isLastMethod = !hasPassword && query.data?.length === 1 && !removal.isPending;

  async function addAndClose(proof: IdentityProof) {
    await addPasskey(passkeys, proof);
    setIsAdding(false);
    showToast({ message: 'Passkey added', tone: 'success' });
  }

  function openChangePassword() {
    closeDialog();
    navigation.navigate('ChangePassword');
  }

  return (
    <Screen
      header={<StackHeader title="Passkeys" />}
      onRefresh={() => query.refetch({ throwOnError: true })}
      footer={
        <Button
          label="Add a passkey"
          icon="add"
          disabled={!isOnline}
          onPress={() => setIsAdding(true)}
        />
      }
    >
      {query.data ? (
        <>
          <OfflineBanner detail="Connect to add or remove a passkey." />
          <PasskeyList passkeys={query.data} onRemove={setPasskeyIdToRemove} />
        </>
      ) : (
        <QueryFallback query={query} skeleton={<SkeletonList itemCount={2} />} />
      )}
      <ConfirmIdentitySheet
        visible={isAdding}
        onClose={() => setIsAdding(false)}
        message="Next, your phone asks to save the new passkey."
        confirmLabel="Continue"
        onConfirm={addAndClose}
      />
      <ConfirmDialog
        visible={passkeyIdToRemove !== null && !isLastMethod}
        title="Remove this passkey?"
        message="It will stop signing you in. You can also delete it from your password manager."
        confirmLabel="Remove"
        destructive
        loading={removal.isPending}
        onConfirm={() => passkeyIdToRemove && removal.mutate(passkeyIdToRemove)}
        onCancel={closeDialog}
      />
      <ConfirmDialog
        visible={passkeyIdToRemove !== null && isLastMethod}
        title="It’s your only way to sign in"
        message={LAST_METHOD_MESSAGE}
        confirmLabel="Add a password"
        onConfirm={openChangePassword}
        onCancel={closeDialog}
      />
    </Screen>
  );
}
