import { useQuery } from '@tanstack/react-query';

import { AuthErrorBanner } from '@/components/auth/AuthErrorBanner';
import { CURRENT_PASSWORD_INPUT_PROPS } from '@/components/auth/inputProps';
import { Button, FormTextField, Text } from '@/components/common';
import { usePlatformServices } from '@/contexts/PlatformServicesContext';
import { useAccount } from '@/hooks/useAccount';
import { useAuthRequest } from '@/hooks/useAuthRequest';
import { useZodForm } from '@/hooks/useZodForm';
import { createPasskeyProof, passkeysQuery } from '@/services/account/passkeyService';
import type { IdentityProof } from '@/services/api/generated';
import { confirmIdentitySchema } from '@/utils/account/formSchemas';

export interface IdentityFormProps {
  message: string;
  confirmLabel: string;
  destructive?: boolean;
  /** A rejection is shown in the form. */
  onConfirm: (proof: IdentityProof) => Promise<void>;
}

const RATE_LIMIT_MESSAGE = 'Too many wrong tries. Wait 15 minutes, then try again.';

export function IdentityForm({ message, confirmLabel, destructive, onConfirm }: IdentityFormProps) {
  const { hasPassword } = useAccount();
  const { passkeys } = usePlatformServices();
  const passkeyCount = useQuery(passkeysQuery).data?.length ?? 0;
  const passwordRequest = useAuthRequest(onConfirm);
  const passkeyRequest = useAuthRequest(async () => onConfirm(await createPasskeyProof(passkeys)));
  const form = useZodForm({
    schema: confirmIdentitySchema,
    initialValues: { password: '' },
    onSubmit: passwordRequest.sendRequest,
  });
  const confirmVariant = destructive ? 'destructive' : 'primary';
  const secondaryVariant = destructive ? 'destructiveTonal' : 'tonal';

  return (
    <>
      <Text tone="secondary">{message}</Text>
      {hasPassword && (
        <>
          <FormTextField
            {...CURRENT_PASSWORD_INPUT_PROPS}
            form={form}
            name="password"
            label="Current password"
            onSubmitEditing={form.submitForm}
          />
          <AuthErrorBanner
            error={passwordRequest.error}
            onRetry={form.submitForm}
            rateLimitMessage={RATE_LIMIT_MESSAGE}
          />
          <Button
            label={confirmLabel}
            variant={confirmVariant}
            loading={passwordRequest.isPending}
            onPress={form.submitForm}
          />
        </>
      )}
      <AuthErrorBanner
        error={passkeyRequest.error}
        onRetry={passkeyRequest.sendRequest}
        rateLimitMessage={RATE_LIMIT_MESSAGE}
      />
      {(!hasPassword || passkeyCount > 0) && (
        <Button
          label="Confirm with a passkey"
          icon="key-outline"
          variant={hasPassword ? secondaryVariant : confirmVariant}
          loading={passkeyRequest.isPending}
          onPress={passkeyRequest.sendRequest}
        />
      )}
    </>
  );
}
