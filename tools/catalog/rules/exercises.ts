import type { Exercise } from '@tokkun/contract';
import uniqBy from 'lodash/uniqBy';

import { faultIf } from '../entry';
import type { Entry, Fault } from '../entry';
import { checkClassification } from './classification';
import { countWords, findSharedSentences } from './prose';
import { checkRange } from './range';
import { findRepeatedField, findRepeats, plainWords } from './repeats';
import type { Use } from './repeats';
import { checkStresses } from './stresses';

const MIN_INSTRUCTION_WORDS = 40;
const CUE_WORDS = { min: 3, max: 12, unit: 'words' };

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

function checkCues(entries: Entry<Exercise>[]): Fault[] {
  const cues = entries.flatMap(({ value, at }) =>
    value.cue ? { text: value.cue, place: at('cue') } : [],
  );
  return [
    ...entries.flatMap(({ value, at }) => faultIf(!value.cue, at('cue'), 'Missing')),
    ...cues.flatMap(({ text, place }) => checkRange(countWords(text), CUE_WORDS, place)),
    ...findRepeats(cues),
  ];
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
    ...checkCues(entries),
    ...entries.flatMap(checkClassification),
    ...entries.flatMap(checkStresses),
  ];
}
