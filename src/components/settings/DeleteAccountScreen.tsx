import { useState } from 'react';

import { CancellationInstructions } from '@/components/billing/CancellationInstructions';
import { Button, Card, ListGroup, ListRow, SectionHeader, Text } from '@/components/common';
import { Screen, StackHeader } from '@/components/layout';
import { ExportSheet } from '@/components/log/ExportSheet';
import { OfflineBanner } from '@/components/sync/OfflineBanner';
import { usePlatformServices } from '@/contexts/PlatformServicesContext';
import { useAccount } from '@/hooks/useAccount';
import { useIsOnline } from '@/hooks/useIsOnline';
import { deleteAccountAndEraseData } from '@/services/account/erasureService';
import type { IdentityProof } from '@/services/api/generated';
import { showToast } from '@/store/toastStore';

import { ConfirmIdentitySheet } from './ConfirmIdentitySheet';

export function DeleteAccountScreen() {
  const account = useAccount();
  const { fileSharing } = usePlatformServices();
  const isOnline = useIsOnline();
  const [openSheet, setOpenSheet] = useState<'export' | 'confirmation' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  async function deleteAndAnnounce(proof: IdentityProof) {
    await deleteAccountAndEraseData(fileSharing, account.id, proof);
    showToast({ message: 'Your account was deleted.' });
  }

  return (
    <Screen
      header={<StackHeader title="Delete account" />}
      footer={
        <Button
          label="Delete my account"
          variant="destructive"
          disabled={!isOnline}
          onPress={() => setOpenSheet('confirmation')}
        />
      }
    >
      <OfflineBanner detail="Connect to delete your account." />
      <Card variant="tinted" tone="danger">
        <Text role="heading" variant="section" tone="danger">
          This can’t be undone
        </Text>
        <Text>
          Your progress, goals, checklist, experience log and conversations are deleted at once, and
          every device is signed out.
        </Text>
      </Card>
      <SectionHeader variant="overline" title="Keep your records" />
      <ListGroup>
        <ListRow
          icon="share-outline"
          title="Export your experience log"
          subtitle="You may need it to show your hours."
          onPress={() => setOpenSheet('export')}
        />
      </ListGroup>
      <SectionHeader
        variant="overline"
        title={account.plan === 'premium' ? 'Cancel Premium first' : 'If you have a subscription'}
      />
      <Card>
        <CancellationInstructions />
      </Card>
      <ExportSheet visible={openSheet === 'export'} onClose={closeSheet} />
      <ConfirmIdentitySheet
        visible={openSheet === 'confirmation'}
        onClose={closeSheet}
        message={`This deletes the account for ${account.email} and everything in it.`}
        confirmLabel="Delete permanently"
        destructive
        onConfirm={deleteAndAnnounce}
      />
    </Screen>
  );
}
