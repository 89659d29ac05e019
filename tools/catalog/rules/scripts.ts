import { HERO_SPEAKER, SITUATIONS } from '@tokkun/contract';
import type { Beat, Theme } from '@tokkun/contract';

import { faultIf } from '../entry';
import type { Entry, Fault, Locate } from '../entry';
import { countWords, findSharedSentences } from './prose';
import { checkRange } from './range';

const CHAPTER_LENGTH = { min: 150, max: 250, unit: 'words' };
const INTERLUDE_LENGTH = { min: 40, max: 100, unit: 'words' };
const PROLOGUE_AND_FINALE_LENGTH = { min: 50, max: 180, unit: 'words' };
/** The most that the dialogue box shows on a 320-point screen. */
const BEAT_LENGTH = { min: 1, max: 36, unit: 'words' };

interface LocatedScript {
  beats: Beat[];
  length: typeof CHAPTER_LENGTH;
  at: Locate;
}

function listScripts({ value, at }: Entry<Theme>): LocatedScript[] {
  const createLocator =
    (...prefix: PropertyKey[]): Locate =>
    (...path) =>
      at(...prefix, ...path);
  return [
    ...value.chapters.map(({ script }, index) => ({
      beats: script,
      length: CHAPTER_LENGTH,
      at: createLocator('chapters', index, 'script'),
    })),
    ...value.interludes.map(({ script }, index) => ({
      beats: script,
      length: INTERLUDE_LENGTH,
      at: createLocator('interludes', index, 'script'),
    })),
    { beats: value.prologue, length: PROLOGUE_AND_FINALE_LENGTH, at: createLocator('prologue') },
    { beats: value.finale, length: PROLOGUE_AND_FINALE_LENGTH, at: createLocator('finale') },
  ];
}

function joinBeats(beats: Beat[]): string {
  return beats.map(({ text }) => text).join('\n\n');
}

function checkSpeaker({ speaker, expression }: Beat, theme: Theme, at: Locate): Fault[] {
  const isSpeaker = ({ id }: { id: string }): boolean => id === speaker;
  if (speaker === HERO_SPEAKER || theme.cast.some(isSpeaker)) {
    return faultIf(!expression, at('expression'), 'Missing');
  }
  if (speaker && !Object.values(theme.bossPool).flat().some(isSpeaker)) {
    return [`${at('speaker')}: There is no cast member or boss "${speaker}"`];
  }
  return faultIf(!!expression, at('expression'), 'Only the hero and the cast have expressions');
}

function checkBackdrop({ backdrop }: Beat, theme: Theme, at: Locate): Fault[] {
  const isUnknown = !!backdrop && !theme.backdrops.some(({ id }) => id === backdrop);
  return faultIf(isUnknown, at('backdrop'), `There is no backdrop "${backdrop}"`);
}

function checkScript({ beats, length, at }: LocatedScript, theme: Theme): Fault[] {
  return [
    ...checkRange(countWords(joinBeats(beats)), length, at()),
    ...faultIf(!beats[0]?.backdrop, at(0, 'backdrop'), 'Missing'),
    ...beats.flatMap((beat, index) => {
      const locateField: Locate = (...path) => at(index, ...path);
      return [
        ...checkRange(countWords(beat.text), BEAT_LENGTH, locateField('text')),
        ...checkSpeaker(beat, theme, locateField),
        ...checkBackdrop(beat, theme, locateField),
      ];
    }),
  ];
}

function checkInterludeOrder({ value: { interludes }, at }: Entry<Theme>): Fault[] {
  return interludes.flatMap(({ afterChapter }, index) => {
    const previous = interludes[index - 1]?.afterChapter ?? 1;
    const location = at('interludes', index, 'afterChapter');
    return faultIf(afterChapter < previous, location, `Must be at least ${previous}`);
  });
}

function checkRoles({ value: { cast, reactions }, at }: Entry<Theme>): Fault[] {
  const leads = cast.filter(({ role }) => role !== 'supporting');
  const leadRoles = leads.map(({ role }) => role).toSorted();
  return [
    ...faultIf(leadRoles.join() !== 'mentor,rival', at('cast'), 'Needs one mentor and one rival'),
    ...SITUATIONS.flatMap((situation) =>
      reactions[situation].flatMap(({ speaker }, index) =>
        faultIf(
          !leads.some(({ id }) => id === speaker),
          at('reactions', situation, index, 'speaker'),
          `"${speaker}" is not the mentor or the rival`,
        ),
      ),
    ),
  ];
}

export function checkScripts(themes: Entry<Theme>[]): Fault[] {
  const passages = themes
    .flatMap(listScripts)
    .map(({ beats, at }) => ({ text: joinBeats(beats), place: at() }));
  return [
    ...themes.flatMap((theme) =>
      listScripts(theme).flatMap((script) => checkScript(script, theme.value)),
    ),
    ...findSharedSentences(passages),
    ...themes.flatMap(checkInterludeOrder),
    ...themes.flatMap(checkRoles),
  ];
}
