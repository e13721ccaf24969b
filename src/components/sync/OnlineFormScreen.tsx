import type { ReactNode } from 'react';

import { Button } from '@/components/common';
import { Screen, StackHeader } from '@/components/layout';
import { OfflineBanner } from '@/components/sync/OfflineBanner';
import { useIsOnline } from '@/hooks/useIsOnline';

interface OnlineFormScreenProps {
  title: string;
  submitLabel: string;
  form: { isSubmitting: boolean; submitForm: () => unknown };
  headerAction?: ReactNode;
  children: ReactNode;
}

/** A form screen whose submit button needs a connection. */
export function OnlineFormScreen(props: OnlineFormScreenProps) {
  const { title, submitLabel, form, headerAction, children } = props;
  const isOnline = useIsOnline();

  return (
    <Screen
      header={<StackHeader title={title} actions={headerAction} />}
      footer={
        <Button
          label={submitLabel}
          loading={form.isSubmitting}
          disabled={!isOnline}
          onPress={form.submitForm}
        />
      }
    >
      <OfflineBanner detail="Connect to save." />
      {children}
    </Screen>
  );
}
