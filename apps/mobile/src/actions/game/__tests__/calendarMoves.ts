import { HOUR, getWeekdays } from '@tokkun/rules';

import { readHome } from '../../../queries/game/readHome';
import { readPlan } from '../../../queries/plan/readPlan';
import { readMonth } from '../../../queries/progress/overview';
import {
  changeTrainingSettings,
  pauseTraining,
  rescheduleWorkout,
  resumeTraining,
} from '../../plan';
import { rollPeriods } from '../rollPeriods';
import { changeDays } from './player';
import { shiftDate } from './recount';

async function expectPastDaysUnchanged(account, change) {
  const today = account.today();
  const readPastDays = async () =>
    (await readMonth(account, today, shiftDate(today, -1))).days.filter(({ day }) => day < today);
  await rollPeriods(account);
  const expected = await readPastDays();
  await change();
  expect(await readPastDays()).toEqual(expected);
}

export const calendarMoves = {
  changePlan: ({ account }, { days }) =>
    expectPastDaysUnchanged(account, () => changeDays(account, days)),
  async chooseWeekdays({ account }, { weekdays }) {
    const profile = { ...(await readPlan(account)).profile, daysPerWeek: weekdays.length };
    await expectPastDaysUnchanged(account, () =>
      changeTrainingSettings(account, profile, weekdays),
    );
    expect(getWeekdays((await readPlan(account)).plan.schedule)).toEqual(weekdays);
  },
  async reschedule({ account }, { pick, weekday }) {
    const { week, today } = await readPlan(account);
    const dueDays = week.filter(({ status }) => status === 'due');
    const restDays = week.filter(({ date, status }) => status === 'rest' && date >= today);
    const from = dueDays[pick % dueDays.length];
    const to = restDays[weekday % restDays.length];
    if (!from || !to) return;
    await expectPastDaysUnchanged(account, () =>
      rescheduleWorkout(account, { from: from.date, to: to.date }),
    );
    expect((await readPlan(account)).week).toEqual(
      expect.arrayContaining([
        { ...to, date: from.date },
        { ...from, date: to.date },
      ]),
    );
  },
  async pause({ account }, { delayDays, days }) {
    const firstDay = shiftDate(account.today(), delayDays);
    const pause = () =>
      pauseTraining(account, {
        firstDay,
        lastDay: days === null ? null : shiftDate(firstDay, days),
      });
    if ((await readHome(account)).today.pause) return expect(pause()).rejects.toThrow('already');
    await expectPastDaysUnchanged(account, pause);
    expect((await readHome(account)).today.kind === 'paused').toBe(delayDays === 0);
  },
  resume: ({ account }) => expectPastDaysUnchanged(account, () => resumeTraining(account)),
  async fly({ account }, { zone }) {
    setTimeZone(zone);
    account.setNow(account.now() + 15 * HOUR);
    await rollPeriods(account);
  },
};
