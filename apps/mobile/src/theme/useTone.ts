import { colors } from './tokens';
import { usePalette } from './WorldProvider';

export type Tone = 'accent' | keyof typeof colors;

export function useTone(tone: Tone): string {
  const { accent } = usePalette();
  return tone === 'accent' ? accent : colors[tone];
}
