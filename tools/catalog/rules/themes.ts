import { RANKS } from '@tokkun/contract';
import type { ObjectiveType, Theme } from '@tokkun/contract';

import { faultIf } from '../entry';
import type { Entry, Fault } from '../entry';
import { checkContrast } from './contrast';
import { findRepeatedField, findRepeats } from './repeats';
import type { Use } from './repeats';
import { checkScripts } from './scripts';

function bossFields({ value, at }: Entry<Theme>, field: 'id' | 'title'): Use[] {
  return RANKS.flatMap((rank) =>
    value.bossPool[rank].map((boss, index) => ({
      text: boss[field],
      place: at('bossPool', rank, index, field),
    })),
  );
}

function earnableTitles(theme: Entry<Theme>): Use[] {
  const storyTitles = theme.value.chapters.flatMap(({ reward }, index) =>
    reward.kind === 'title'
      ? [{ text: reward.name, place: theme.at('chapters', index, 'reward', 'name') }]
      : [],
  );
  return [...storyTitles, ...bossFields(theme, 'title')];
}

function checkEmblemExists({ value, at }: Entry<Theme>): Fault[] {
  return faultIf(
    !Object.hasOwn(value.drawings, value.emblem),
    at('emblem'),
    `drawings.json lacks "${value.emblem}"; run npm run art:extract`,
  );
}

/** Counters run from the start of the story, so a target that does not rise is met already. */
function checkTargetsRise({ value, at }: Entry<Theme>): Fault[] {
  const lastTargets = new Map<ObjectiveType, number>();
  return value.chapters.flatMap(({ objective: { type, target } }, index) => {
    const lastTarget = lastTargets.get(type) ?? 0;
    lastTargets.set(type, target);
    return faultIf(
      target <= lastTarget,
      at('chapters', index, 'objective', 'target'),
      `Must be above ${lastTarget}, the previous target for ${type}`,
    );
  });
}

export function checkThemes(themes: Entry<Theme>[]): Fault[] {
  return [
    ...findRepeatedField(themes, 'id'),
    ...findRepeatedField(themes, 'name'),
    ...findRepeats(themes.flatMap((theme) => bossFields(theme, 'id'))),
    ...findRepeats(themes.flatMap(earnableTitles)),
    ...findRepeatedField(themes, 'emblem'),
    ...themes.flatMap(checkEmblemExists),
    ...checkScripts(themes),
    ...themes.flatMap(checkTargetsRise),
    ...checkContrast(themes),
  ];
}
