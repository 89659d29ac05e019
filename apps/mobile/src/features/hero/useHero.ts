import { readHero, type HeroView } from '../../queries/game/readHero';
import { useRead } from '../data';

/** Undefined until it has been read. */
export function useHero(): HeroView | undefined {
  return useRead(readHero).data;
}
