import type { App } from './app';
import { logWorkout } from './logger';

const SECTIONS = ['boss', 'quests', 'story'] as const;
const BATTLES_TAB_INDEX = 2;

/** Selects the tabs by index, since each world has its own words for them. */
export async function openBattles(app: App, section: (typeof SECTIONS)[number]) {
  const tabName = app.within('tablist', 'Main').getNames('tab')[BATTLES_TAB_INDEX];
  await app.within('tablist', 'Main').selectTab(tabName);
  await app.press(app.within('tablist', tabName).getAll('tab')[SECTIONS.indexOf(section)]);
}

export async function openProgress(app: App, section: 'Overview' | 'Records' | 'History') {
  await app.selectTab('Progress');
  await app.selectTab(section);
}

/** Opens Home, and reads its character card. */
export async function readXpOnHome(app: App) {
  await app.selectTab('Home');
  const [text] = app.within('group', 'Character').getTexts(/^[\d,]+ XP$/);
  return Number(text.replace(/\D/g, ''));
}

/** From Home to Results. */
export function logPushUps(app: App, setCount: number, reps: number) {
  return logWorkout(app, 'Push-up', Array(setCount).fill({ Reps: reps }));
}

/** From Home to the list of missions. */
export async function openMissions(app: App) {
  await app.press('Other ways to train');
  await app.sheet.press(/\(easy sessions\)/);
}

/** From Home to the player. */
export async function startMission(app: App, name: RegExp) {
  await openMissions(app);
  await app.press(name);
  await app.press('Start');
}

/** Ends on Profile. */
export async function changeWorld(app: App, name: string) {
  await app.selectTab('Profile');
  await app.press(/^Change world/);
  await app.selectRadio(new RegExp(name));
  await app.press(`Enter ${name}`);
  await app.sheet.press('Change world');
}

/** Moves the workout that the Plan tab shows. */
export async function moveWorkout(app: App, weekday: string) {
  await app.selectTab('Plan');
  await app.press('Move');
  await app.press(new RegExp(`^${weekday}`));
}
