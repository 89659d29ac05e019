import { themes } from '@tokkun/content';
import { QUEST_TYPES } from '@tokkun/contract';
import intersection from 'lodash/intersection';
import mapValues from 'lodash/mapValues';
import range from 'lodash/range';

import { selectQuestWording } from '..';
import { addDays, mondayOf } from '../../calendar';

const DATES = range(70).map((offset) => addDays('2026-12-01', offset));
const RESIZED_WORLDS = range(3, 9).map((count) => ({
  name: `a world with ${count} wordings`,
  quests: mapValues(themes[0].quests, (_, type) =>
    range(count).map((index) => ({ name: `${type} ${index}` })),
  ),
}));

describe.each([...themes, ...RESIZED_WORLDS])('in $name', (world) => {
  const listNames = (scope, periodStart) =>
    QUEST_TYPES.map((type) => selectQuestWording(world, { type, scope, periodStart }).name);
  const listRepeats = (listOtherNames) =>
    DATES.flatMap((date) => intersection(listNames('daily', date), listOtherNames(date)));

  test('no daily quest repeats yesterday’s name', () => {
    expect(listRepeats((date) => listNames('daily', addDays(date, -1)))).toEqual([]);
  });

  test('no daily quest shares a name with a weekly one', () => {
    expect(listRepeats((date) => listNames('weekly', mondayOf(date)))).toEqual([]);
  });
});
