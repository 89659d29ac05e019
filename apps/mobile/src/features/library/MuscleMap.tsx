import type { Muscle } from '@tokkun/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Body, { type ExtendedBodyPart, type Slug } from 'react-native-body-highlighter';

import { colors, withAlpha } from '../../theme/tokens';
import { usePalette } from '../../theme/WorldProvider';
import { Row } from '../../ui';
import { labelOf } from '../../utils/labels';

/** The muscles that light each part of the drawing. One that it lacks lights its neighbour. */
const FRONT: Record<Slug, Muscle[]> = {
  abs: ['abs'],
  adductors: ['adductors', 'hip-flexors'],
  biceps: ['biceps'],
  calves: ['calves'],
  chest: ['chest'],
  deltoids: ['shoulders'],
  forearm: ['forearms'],
  gluteal: ['glutes', 'abductors'],
  hamstring: ['hamstrings'],
  'lower-back': ['lower-back'],
  neck: ['neck'],
  obliques: ['obliques'],
  quadriceps: ['quads'],
  tibialis: ['shins'],
  trapezius: ['traps'],
  triceps: ['triceps'],
  'upper-back': ['lats', 'upper-back'],
  ankles: [],
  feet: [],
  hair: [],
  hands: [],
  head: [],
  knees: [],
};
const BACK: typeof FRONT = {
  ...FRONT,
  adductors: ['adductors'],
  deltoids: ['rear-delts'],
  trapezius: ['traps', 'upper-back'],
};
const FAINTEST = 0.35;

interface MuscleMapProps {
  /** A level of 1 or more lights a muscle fully. */
  levels: { muscle: Muscle; level: number }[];
  scale?: number;
}

export function MuscleMap({ levels, scale = 0.6 }: MuscleMapProps): ReactNode {
  const { accent } = usePalette();

  function paint(parts: typeof FRONT): ExtendedBodyPart[] {
    return Object.entries(parts).map(([slug, muscles]) => {
      const lit = levels.filter(({ muscle }) => muscles.includes(muscle));
      const level = Math.min(1, Math.max(...lit.map((muscle) => muscle.level)));
      return {
        slug: slug as Slug,
        color: level > 0 ? withAlpha(accent, FAINTEST + (1 - FAINTEST) * level) : colors.control,
      };
    });
  }

  const names = levels.map(({ muscle }) => labelOf(muscle)).join(', ');
  return (
    <View accessible role="img" aria-label={`Muscle map: ${names || 'nothing lit'}`}>
      <Row aria-hidden justify="center" style={styles.untouchable}>
        <Body side="front" data={paint(FRONT)} scale={scale} border="none" />
        <Body side="back" data={paint(BACK)} scale={scale} border="none" />
      </Row>
    </View>
  );
}

// The library makes every part pressable, which would catch a scroll that starts on it.
const styles = StyleSheet.create({ untouchable: { pointerEvents: 'none' } });
