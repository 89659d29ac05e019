import type { Exercise } from '@tokkun/contract';
import compact from 'lodash/compact';

export function listParagraphs({ instructions }: Exercise): string[] {
  return compact(instructions.split('\n\n'));
}

/** Empty for a custom exercise, whose instructions have no fixed form. */
export function getSetUp(exercise: Exercise): string {
  return exercise.videoId === '' ? '' : (listParagraphs(exercise)[0] ?? '');
}
