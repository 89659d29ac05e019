import type { Exercise } from '@tokkun/contract';
import uniqBy from 'lodash/uniqBy';

import { faultIf } from '../entry';
import type { Entry, Fault } from '../entry';
import { checkClassification } from './classification';
import { countWords, findSharedSentences } from './prose';
import { findRepeatedField, findRepeats, plainWords } from './repeats';
import type { Use } from './repeats';
import { checkStresses } from './stresses';

const MIN_INSTRUCTION_WORDS = 40;

/** Search and import ignore word order, so "Squat (Barbell)" and "Barbell squat" are one name. */
function nameKey(name: string): string {
  return plainWords(name).split(' ').sort().join(' ');
}

function namesOf({ value, at }: Entry<Exercise>): Use[] {
  return [
    { text: value.name, place: at('name') },
    ...value.aliases.map((text, index) => ({ text, place: at('aliases', index) })),
  ];
}

function checkNames(entries: Entry<Exercise>[]): Fault[] {
  const nameLists = entries.map(namesOf);
  return [
    ...nameLists.flatMap((names) => findRepeats(names, (text) => text.toLowerCase())),
    ...findRepeats(
      nameLists.flatMap((names) => uniqBy(names, ({ text }) => nameKey(text))),
      nameKey,
    ),
  ];
}

function checkInstructionLength({ text, place }: Use): Fault[] {
  const words = countWords(text);
  return faultIf(
    words < MIN_INSTRUCTION_WORDS,
    place,
    `Has ${words} words; write at least ${MIN_INSTRUCTION_WORDS}`,
  );
}

export function checkExercises(entries: Entry<Exercise>[]): Fault[] {
  const instructions = entries.map(({ value, at }) => ({
    text: value.instructions,
    place: at('instructions'),
  }));
  return [
    ...findRepeatedField(entries, 'id'),
    ...findRepeatedField(entries, 'videoId'),
    ...checkNames(entries),
    ...instructions.flatMap(checkInstructionLength),
    ...findSharedSentences(instructions),
    ...entries.flatMap(checkClassification),
    ...entries.flatMap(checkStresses),
  ];
}
