import { GoogleSans_500Medium } from '@expo-google-fonts/google-sans/500Medium';
import type { SocialProvider } from '@tokkun/contract';
import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';
import { Image, Platform, StyleSheet, Text } from 'react-native';

import appleLogo from '../../../assets/sign-in/apple.webp';
import googleLogo from '../../../assets/sign-in/google.webp';
import { layout, radius } from '../../theme/tokens';
import { Button, Touchable } from '../../ui';

/** Google specifies a 40-point button, which may be scaled as a whole. */
const GOOGLE_SCALE = layout.button / 40;

interface ProviderButtonProps {
  provider: SocialProvider;
  onPress(): void;
}

type PressProps = Pick<ProviderButtonProps, 'onPress'>;

/** Apple and Google prescribe their buttons' titles, logos, colours and type, so no theme applies. */
export function ProviderButton({ provider, onPress }: ProviderButtonProps): ReactNode {
  if (provider.id === 'apple') return <AppleButton onPress={onPress} />;
  if (provider.id === 'google') return <GoogleButton onPress={onPress} />;
  return (
    <Button
      label={`Continue with ${provider.name}`}
      icon="key-outline"
      variant="secondary"
      onPress={onPress}
    />
  );
}

function AppleButton({ onPress }: PressProps): ReactNode {
  return Platform.OS === 'ios' ? (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={AppleAuthenticationButtonStyle.WHITE}
      cornerRadius={radius.md}
      style={styles.systemButton}
      onPress={onPress}
    />
  ) : (
    <Touchable style={styles.button} onPress={onPress}>
      <Image aria-hidden source={appleLogo} style={styles.appleLogo} />
      <Text allowFontScaling={false} style={styles.appleTitle}>
        Continue with Apple
      </Text>
    </Touchable>
  );
}

function GoogleButton({ onPress }: PressProps): ReactNode {
  const [isFontLoaded] = useFonts({ GoogleSans_500Medium });
  const fontFamily = isFontLoaded ? 'GoogleSans_500Medium' : undefined;
  return (
    <Touchable style={[styles.button, styles.googleButton]} onPress={onPress}>
      <Image aria-hidden source={googleLogo} resizeMode="contain" style={styles.googleLogo} />
      <Text allowFontScaling={false} style={[styles.googleTitle, { fontFamily }]}>
        Continue with Google
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  systemButton: { width: '100%', height: layout.button },
  button: {
    height: layout.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: '#FFFFFF',
  },
  // Apple's 24 × 44 artwork includes its margins, and must be as tall as the button.
  appleLogo: { width: (layout.button * 24) / 44, height: layout.button },
  // Apple sets the title at 43% of the button's height.
  appleTitle: { color: '#000000', fontSize: Math.round(layout.button * 0.43), fontWeight: '500' },
  googleButton: {
    gap: (Platform.OS === 'ios' ? 12 : 10) * GOOGLE_SCALE,
    borderWidth: 1,
    borderColor: '#747775',
  },
  googleLogo: { width: 20 * GOOGLE_SCALE, height: 20 * GOOGLE_SCALE },
  googleTitle: { color: '#1F1F1F', fontSize: 14 * GOOGLE_SCALE, lineHeight: 20 * GOOGLE_SCALE },
});
