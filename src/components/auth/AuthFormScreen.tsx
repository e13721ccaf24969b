import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Button, Text } from '@/components/common';
import { Screen, StackHeader } from '@/components/layout';
import { OfflineBanner } from '@/components/sync/OfflineBanner';
import { spacing } from '@/styles';

import { AuthErrorBanner } from './AuthErrorBanner';

interface AuthFormScreenProps {
  title: string;
  description: string;
  submitLabel: string;
  onSubmit: () => void;
  request: { isPending: boolean; error: Error | null };
  rateLimitMessage?: string;
  errorAction?: { label: string; onPress: () => void };
  headerAction?: { label: string; onPress: () => void };
  children: ReactNode;
}

export function AuthFormScreen({
  title,
  description,
  submitLabel,
  onSubmit,
  request,
  rateLimitMessage,
  errorAction,
  headerAction,
  children,
}: AuthFormScreenProps) {
  // The footer rides above the keyboard, where the banner would cover the field being corrected.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  return (
    <Screen
      header={
        <StackHeader
          actions={headerAction && <Button variant="text" size="medium" {...headerAction} />}
        />
      }
      contentStyle={styles.content}
      footer={
        <>
          <AuthErrorBanner
            error={isKeyboardVisible ? null : request.error}
            onRetry={onSubmit}
            rateLimitMessage={rateLimitMessage}
            action={errorAction}
          />
          <Button label={submitLabel} loading={request.isPending} onPress={onSubmit} />
        </>
      }
    >
      <View style={styles.titles}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text tone="secondary">{description}</Text>
      </View>
      <OfflineBanner detail="Connect to continue." />
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  titles: { gap: spacing.xs },
});
