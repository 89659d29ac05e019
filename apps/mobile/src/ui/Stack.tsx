import type { ReactNode } from 'react';
import { View, type FlexStyle, type ViewProps } from 'react-native';

import { space, type Space } from '../theme/tokens';

export interface StackProps extends ViewProps {
  gap?: Space;
  grow?: boolean;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
}

export function Stack({ gap, grow, align, justify, style, ...props }: StackProps): ReactNode {
  return (
    <View
      style={[
        { gap: gap && space[gap], alignItems: align, justifyContent: justify },
        grow && { flex: 1 },
        style,
      ]}
      {...props}
    />
  );
}

export function Row({ wrap, style, ...props }: StackProps & { wrap?: boolean }): ReactNode {
  return (
    <Stack
      align="center"
      style={[{ flexDirection: 'row' }, wrap && { flexWrap: 'wrap' }, style]}
      {...props}
    />
  );
}
