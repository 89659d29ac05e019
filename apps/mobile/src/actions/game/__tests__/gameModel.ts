import { STATS } from '@tokkun/contract';
import min from 'lodash/min';
import omit from 'lodash/omit';
import sum from 'lodash/sum';
import sumBy from 'lodash/sumBy';

import { readCharacter } from '../../../db/characterRepo';
import { readHome } from '../../../queries/game/readHome';
import { questsOf, select } from './player';
import {
  rankOfXp,
  recountSessions,
  recountStreak,
  recountWork,
  shiftDate,
  weekOf,
} from './recount';

/** Remembers only what the logged sets cannot tell, and checks the stored game against both. */
export class GameModel {
  finishes = new Map();
  /** The XP of everything granted, by what it was granted for. */
  paid = new Map();
  bonuses = Object.fromEntries(STATS.map((stat) => [stat, 0]));
  story = { themeId: 'riftfall', chaptersDone: 0 };
  highestXp = 0;
  wonWeeks = new Set();
  trainedDays = [];

  constructor(readonly subscribedOn) {}

  credit(sessionId, finishedOn, story = this.story) {
    this.finishes.set(sessionId, {
      isInGame: true,
      finishedOn,
      week: finishedOn && weekOf(finishedOn),
      story,
    });
  }

  /** Records that a session was logged for `day`, or moved to it. */
  setDate(account, sessionId, day) {
    const today = account.today();
    const previous = this.finishes.get(sessionId);
    // With the clock set back before the subscription, the first trained day stands in for it.
    const isSubscriptionPast = this.subscribedOn <= shiftDate(today, 1);
    const firstDay = isSubscriptionPast ? this.subscribedOn : min(this.trainedDays);
    if (day < today && day < (firstDay ?? today)) {
      this.finishes.set(sessionId, { ...previous, isInGame: false });
      return;
    }
    const isActive = account.access() === 'active';
    const openDate = isActive && weekOf(day) === weekOf(today) ? day : null;
    const currentStory = isActive ? this.story : null;
    this.credit(
      sessionId,
      previous?.finishedOn ?? openDate,
      previous?.isInGame ? previous.story : currentStory,
    );
  }

  /** The week of the session's fight, if that fight is open. */
  getOpenWeek(account, sessionId) {
    const { week } = this.finishes.get(sessionId);
    return week === weekOf(account.today()) ? week : undefined;
  }

  pay(key, xp) {
    expect([...this.paid.keys()]).not.toContain(key);
    this.paid.set(key, xp);
  }

  /** `hitWeek` is the week of a fight that was just hit in time, if any. */
  async check(account, hitWeek) {
    const sessions = await recountSessions(account, this.finishes);
    const home = await readHome(account);
    await this.checkStory(account, sessions);
    this.checkCharacter(home.character, sessions);
    await this.checkFights(account, sessions, hitWeek);
    this.checkQuests([...home.quests, ...(await questsOf(account, 'weekly'))], sessions);
    expect(home).toMatchObject(await recountStreak(account, sessions));
    const fulfilledDays = sessions.flatMap(({ scheduledDay }) => scheduledDay ?? []);
    expect(fulfilledDays).toEqual([...new Set(fulfilledDays)]);
    expect(fulfilledDays).not.toContain(home.today.workout?.date);
    this.trainedDays = sessions.map(({ day }) => day);
    expect(await select(account, 'SELECT id FROM rewards')).toHaveLength(this.paid.size);
  }

  async checkStory(account, sessions) {
    const { story } = this;
    const work = recountWork(sessions.filter((session) => session.story === story));
    const { chapters } = account.catalog.getState().theme(story.themeId);
    for (const { objective, reward } of chapters.slice(story.chaptersDone)) {
      if (account.access() !== 'active' || work[objective.type] < objective.target) break;
      story.chaptersDone += 1;
      const key = `${story.themeId} ${story.chaptersDone}`;
      if (this.paid.has(key)) continue;
      this.pay(key, 0);
      if (reward.kind === 'stat') this.bonuses[reward.stat] += reward.amount;
    }
    expect((await account.db.read(readCharacter)).story).toMatchObject({
      ...omit(work, 'minutes'),
      chaptersDone: story.chaptersDone,
    });
  }

  checkCharacter(character, sessions) {
    const xpTotal = sumBy(sessions, 'xp') + sum([...this.paid.values()]);
    this.highestXp = Math.max(this.highestXp, xpTotal);
    const levelOf = (stat) => 1 + Math.floor(sumBy(sessions, stat) / 10) + this.bonuses[stat];
    expect(character).toMatchObject({
      xpTotal,
      rank: rankOfXp(this.highestXp),
      stats: STATS.map((stat) => ({ stat, level: levelOf(stat) })),
    });
  }

  async checkFights(account, sessions, hitWeek) {
    const fights = await select(account, 'SELECT week_start AS week, max_hp, hp FROM fights');
    for (const { week, max_hp: maxHp, hp } of fights) {
      const hits = sessions.filter((session) => session.week === week);
      const left = maxHp - sumBy(hits, 'damage');
      if (left <= 0 && week === hitWeek) this.wonWeeks.add(week);
      const won = (left <= 0 && this.wonWeeks.has(week)) || this.paid.has(week);
      expect({ week, hp }).toEqual({ week, hp: won ? 0 : Math.max(1, left) });
    }
  }

  checkQuests(quests, sessions) {
    for (const { id, scope, periodStart, type, target, progress, status } of quests) {
      expect(status === 'claimed').toBe(this.paid.has(id));
      if (status === 'claimed' || type === 'streak') continue;
      const period = scope === 'daily' ? 'finishedOn' : 'week';
      const work = recountWork(sessions.filter((session) => session[period] === periodStart));
      expect(progress).toBe(Math.min(target, work[type]));
    }
  }
}
