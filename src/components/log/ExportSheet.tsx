import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useRef } from 'react';
import type { TextInputInstance } from 'react-native';

import { Banner, BottomSheet, Button, EmptyState, FormTextField, Text } from '@/components/common';
import { OfflineBanner } from '@/components/sync/OfflineBanner';
import { QueryFallback } from '@/components/sync/QueryFallback';
import { useExportForm } from '@/hooks/log/useExportForm';
import { useLogEntries } from '@/hooks/log/useLogEntries';
import { useAccount } from '@/hooks/useAccount';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usageQuery } from '@/services/accountService';
import { formatTimestamp } from '@/utils/dates';

import { ExportOptionFields } from './ExportOptionFields';
import { LastExportRow } from './LastExportRow';

interface ExportSheetProps {
  visible: boolean;
  onClose: () => void;
}

/** Loads its own data, so that any signed-in screen can offer an export. */
export function ExportSheet({ visible, onClose }: ExportSheetProps) {
  const navigation = useNavigation();
  const { plan, timezone } = useAccount();
  const isOnline = useIsOnline();
  const quota = useQuery(usageQuery).data?.exports;
  const { entries, hasSynced, syncQuery } = useLogEntries();
  const { form, errorMessage, closeForm } = useExportForm(onClose);
  const nameInputRef = useRef<TextInputInstance>(null);
  const { format, range } = form.values;
  const entriesInRange = range
    ? entries.filter(({ date }) => range.startDate <= date && date <= range.endDate)
    : entries;
  const includedEntries = entriesInRange.filter((entry) => !entry.rejectionReason);

  async function submitForm() {
    const errors = await form.validateForm();
    if (errors.fullName) nameInputRef.current?.focus();
    await form.submitForm();
  }

  function openPaywall() {
    navigation.navigate('Paywall', { limitCode: 'export_limit_reached', resetAt: quota?.resetAt });
  }

  function renderContent() {
    if (entries.length === 0) {
      if (!hasSynced) return <QueryFallback query={syncQuery} compact />;
      return <EmptyState compact icon="construct-outline" title="Nothing to export yet." />;
    }
    if (quota?.remainingCount === 0) {
      const resetDate = formatTimestamp(quota.resetAt, 'longWeekdayMonthDay', timezone);
      return (
        <EmptyState
          compact
          icon="hourglass-outline"
          tone="warning"
          title="No exports left this month"
          message={`You get ${quota.limit} more on ${resetDate}.`}
        />
      );
    }
    return (
      <>
        <OfflineBanner detail="A new export needs a connection." />
        <ExportOptionFields
          form={form}
          includedEntries={includedEntries}
          rejectedCount={entriesInRange.length - includedEntries.length}
        />
        {format === 'pdf' && (
          <FormTextField
            form={form}
            name="fullName"
            ref={nameInputRef}
            label="Name on the record"
            placeholder="Your full legal name"
            autoCapitalize="words"
            autoComplete="name"
            returnKeyType="done"
          />
        )}
      </>
    );
  }

  function renderFooter() {
    if (entries.length === 0) return null;
    if (quota?.remainingCount === 0) {
      return plan === 'free' && <Button label="Upgrade for more exports" onPress={openPaywall} />;
    }
    return (
      <>
        {errorMessage && <Banner tone="danger" message={errorMessage} />}
        <Button
          label={`Export ${format.toUpperCase()}`}
          icon="share-outline"
          loading={form.isSubmitting}
          disabled={!isOnline || includedEntries.length === 0}
          onPress={submitForm}
        />
        {quota && (
          <Text variant="secondary" tone="secondary" align="center">
            {quota.remainingCount} of {quota.limit} exports left this month
          </Text>
        )}
      </>
    );
  }

  return (
    <BottomSheet
      visible={visible}
      title="Export your log"
      footer={renderFooter()}
      onClose={closeForm}
    >
      {renderContent()}
      <LastExportRow />
    </BottomSheet>
  );
}
