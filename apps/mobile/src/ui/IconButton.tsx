import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { layout } from '../theme/tokens';
import type { Tone } from '../theme/useTone';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  label: string;
  tone?: Tone;
}

export function IconButton({ icon, label, tone, style, ...props }: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, props.disabled && styles.disabled, style]}
      {...props}
    >
      <Icon name={icon} size={22} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: layout.touch, alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.3 },
});
