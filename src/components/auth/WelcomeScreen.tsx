import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Banner, Button, Logo, Row, Text } from '@/components/common';
import { NavyScreen } from '@/components/layout';
import { usePlatformServices } from '@/contexts/PlatformServicesContext';
import { useAuthRequest } from '@/hooks/useAuthRequest';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { ScreenProps } from '@/navigation/routes';
import { signInWithPasskey } from '@/services/account/passkeyService';
import { useAccountStore } from '@/store/accountStore';
import { useAuthStore } from '@/store/authStore';
import { spacing } from '@/styles';
import { INDEPENDENCE_DISCLAIMER } from '@/utils/account/disclaimer';

import { AuthErrorBanner } from './AuthErrorBanner';
import { WingRibDrawing } from './WingRibDrawing';

// Below this window width, each sentence of the large headline would wrap.
const LARGE_HEADLINE_MIN_WIDTH = 375;

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { passkeys } = usePlatformServices();
  const isLoginExpired = useAuthStore((state) => state.status === 'expired');
  const passkeyRequest = useAuthRequest(() => signInWithPasskey(passkeys));
  const hasLargeHeadline = useWindowDimensions().width >= LARGE_HEADLINE_MIN_WIDTH;
  const secondaryButtonStyle = useIsLargeText() ? styles.fullButton : styles.halfButton;
  const email = useAccountStore(({ account }) => (isLoginExpired && account ? account.email : ''));

  const signUpAction = {
    label: isLoginExpired ? 'Sign up' : 'Create account',
    onPress: () => navigation.navigate('SignUp'),
  };
  const signInAction = {
    label: 'Sign in',
    onPress: () => navigation.navigate('SignIn', { email }),
  };

  return (
    <NavyScreen>
      <Row style={styles.inset}>
        <Logo size={36} />
        <Text variant="title">Longeron</Text>
      </Row>
      <View style={styles.drawing}>
        <WingRibDrawing />
      </View>
      <View style={[styles.inset, styles.introduction]}>
        <Text role="heading" variant="headline" style={hasLargeHeadline && styles.largeHeadline}>
          Know what to study.{'\n'}Know when you’re ready.
        </Text>
        <Text variant="bodyLarge" tone="secondary">
          Your coach for the General, Airframe and Powerplant knowledge tests.
        </Text>
      </View>
      <View style={styles.actions}>
        {isLoginExpired && (
          <Banner
            tone="neutral"
            icon="log-out-outline"
            title="You were signed out"
            message="Any unsent work is safe here."
          />
        )}
        <AuthErrorBanner error={passkeyRequest.error} onRetry={passkeyRequest.sendRequest} />
        <Button {...(isLoginExpired ? signInAction : signUpAction)} variant="onNavy" />
        <Row wrap>
          <Button
            {...(isLoginExpired ? signUpAction : signInAction)}
            variant="onNavyTonal"
            style={secondaryButtonStyle}
          />
          <Button
            label="Passkey"
            icon="key-outline"
            variant="onNavyTonal"
            style={secondaryButtonStyle}
            loading={passkeyRequest.isPending}
            onPress={passkeyRequest.sendRequest}
          />
        </Row>
      </View>
      <Text variant="caption" tone="secondary" align="center">
        {INDEPENDENCE_DISCLAIMER}
      </Text>
    </NavyScreen>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: spacing.xs },
  // The drawing takes spare height before the introduction does.
  drawing: { flexGrow: 20, minHeight: 88, maxHeight: 270, marginHorizontal: -spacing.lg },
  introduction: { flexGrow: 1, gap: spacing.sm },
  largeHeadline: { fontSize: 34, lineHeight: 38 },
  actions: { gap: spacing.sm },
  halfButton: { flex: 1 },
  fullButton: { width: '100%' },
});
