import type { World } from '@tokkun/contract';
import { useState, type ReactNode } from 'react';
import {
  StyleSheet,
  View,
  type LayoutRectangle,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { colors } from '../../theme/tokens';
import { useWorld } from '../../theme/WorldProvider';
import { Drawing } from './Drawing';
import { SceneBackdrop, type Shade } from './SceneBackdrop';

const EMBLEM_SHARE_OF_SEAL = 0.66;

interface SceneProps {
  /** The current world unless given. */
  world?: World;
  palette?: { accent: string; glow: string };
  sealSize: number;
  /** The seal's centre from the top and the right edge; the middle unless given. */
  sealTop?: number;
  sealRight?: number;
  /** The near horizon's colour, which should match what lies below the scene. */
  ground?: string;
  shade?: Shade;
  /** Stands inside the seal; the world's emblem unless given. */
  figure?: ReactNode;
  /** Laid out over the scene. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A figure in a world's glow, speed lines, seal and horizon. */
export function Scene({
  world: givenWorld,
  palette,
  sealSize,
  sealTop,
  sealRight,
  ground = colors.page,
  shade,
  figure,
  children,
  style,
}: SceneProps): ReactNode {
  const currentWorld = useWorld();
  const world = givenWorld ?? currentWorld;
  const { accent, glow } = palette ?? world.palette;
  const [size, setSize] = useState<LayoutRectangle | null>(null);
  const radius = sealSize / 2;

  return (
    <View
      // A hidden tab measures zero; keeping the last size saves redrawing it.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
      style={[styles.scene, style]}
    >
      {size && (
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <SceneBackdrop
            width={size.width}
            height={size.height}
            x={size.width - (sealRight ?? size.width / 2)}
            y={sealTop ?? size.height / 2}
            radius={radius}
            scenery={world.scenery}
            accent={accent}
            glow={glow}
            ground={ground}
            shade={shade}
          />
        </View>
      )}
      <View
        style={[
          styles.seal,
          {
            width: sealSize,
            height: sealSize,
            top: sealTop ?? '50%',
            right: sealRight ?? '50%',
            marginTop: -radius,
            marginRight: -radius,
          },
        ]}
      >
        {figure ?? (
          <Drawing
            path={world.drawings[world.emblem]}
            size={sealSize * EMBLEM_SHARE_OF_SEAL}
            color={accent}
          />
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { overflow: 'hidden' },
  seal: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
});
