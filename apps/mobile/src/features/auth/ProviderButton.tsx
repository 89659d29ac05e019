import { GoogleSans_500Medium } from '@expo-google-fonts/google-sans/500Medium';
import appleLogo from '@iconify-icons/logos/apple';
import googleLogo from '@iconify-icons/logos/google-icon';
import type { SocialProvider } from '@tokkun/contract';
import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, Text, View, type TextStyle, type ViewStyle } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { layout, radius, space } from '../../theme/tokens';
import { Button, Touchable } from '../../ui';

const APPLE_LOGO_SIZE = 22;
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
    <BrandedButton
      title="Continue with Apple"
      logo={appleLogo}
      logoSize={APPLE_LOGO_SIZE}
      titleStyle={styles.appleTitle}
      onPress={onPress}
    />
  );
}

function GoogleButton({ onPress }: PressProps): ReactNode {
  const [isFontLoaded] = useFonts({ GoogleSans_500Medium });
  return (
    <BrandedButton
      title="Continue with Google"
      logo={googleLogo}
      logoSize={20 * GOOGLE_SCALE}
      style={styles.googleButton}
      titleStyle={{
        ...styles.googleTitle,
        fontFamily: isFontLoaded ? 'GoogleSans_500Medium' : undefined,
      }}
      onPress={onPress}
    />
  );
}

interface BrandedButtonProps extends PressProps {
  title: string;
  logo: typeof appleLogo;
  logoSize: number;
  style?: ViewStyle;
  titleStyle: TextStyle;
}

function BrandedButton({
  title,
  logo,
  logoSize,
  style,
  titleStyle,
  onPress,
}: BrandedButtonProps): ReactNode {
  const xml = `<svg viewBox="0 0 ${logo.width} ${logo.height}">${logo.body}</svg>`;
  return (
    <Touchable style={[styles.button, style]} onPress={onPress}>
      <View aria-hidden>
        <SvgXml xml={xml} width={logoSize} height={logoSize} />
      </View>
      <Text allowFontScaling={false} style={titleStyle}>
        {title}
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
    gap: space.md,
    borderRadius: radius.md,
    backgroundColor: '#FFFFFF',
  },
  // Apple sets the title at 43% of the button's height.
  appleTitle: { color: '#000000', fontSize: Math.round(layout.button * 0.43), fontWeight: '500' },
  googleButton: { gap: 10 * GOOGLE_SCALE, borderWidth: 1, borderColor: '#747775' },
  googleTitle: { color: '#1F1F1F', fontSize: 14 * GOOGLE_SCALE, lineHeight: 20 * GOOGLE_SCALE },
});
