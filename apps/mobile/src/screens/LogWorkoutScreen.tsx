import { MINUTE, getOpenCreditDate, isBeforeFirstDay, startOfDay } from '@tokkun/rules';
import type { Instant, LocalDate } from '@tokkun/rules';
import clamp from 'lodash/clamp';
import moment from 'moment';
import type { ReactNode } from 'react';

import { logPastWorkout, preparePastWorkout, type SessionResult } from '../actions/workout';
import { Loaded, useAccount, useRead, useServices } from '../features/data';
import { createNewDraft } from '../features/history/draft';
import { SessionEditor } from '../features/history/SessionEditor';
import type { SessionForm } from '../features/history/SessionFields';
import { BEFORE_FIRST_DAY_HINT } from '../features/history/stakes';
import type { ScreenProps } from '../navigation/types';
import { Header, Screen } from '../ui';

const TITLE = 'Log a past workout';
const DEFAULT_START_TIME = '18:00';
const DEFAULT_MINUTES = 45;

/** For today, the start is early enough for the workout to be over. */
function createForm(name: string, day: LocalDate, now: Instant): SessionForm {
  const defaultStart = moment(`${day}T${DEFAULT_START_TIME}`).valueOf();
  const startedAt = clamp(now - DEFAULT_MINUTES * MINUTE, startOfDay(day), defaultStart);
  const timing = { day, time: moment(startedAt).format('HH:mm') };
  return { name, note: '', timing, minutes: String(DEFAULT_MINUTES) };
}

export function LogWorkoutScreen({ navigation, route }: ScreenProps<'LogWorkout'>): ReactNode {
  const { routineId } = route.params;
  const { now } = useAccount();
  const { toast } = useServices();
  const read = useRead(preparePastWorkout, routineId);
  if (!read.data) {
    return (
      <Screen header={<Header title={TITLE} />}>
        <Loaded read={read}>{() => null}</Loaded>
      </Screen>
    );
  }
  const { name, exercises: suggestedExercises, stakes } = read.data;

  function getHint(day: LocalDate): string {
    if (isBeforeFirstDay(stakes, day)) return BEFORE_FIRST_DAY_HINT;
    return getOpenCreditDate(day, stakes.today)
      ? 'It counts for your XP, your streak and this week’s boss. Remove anything that you did not do.'
      : 'It counts for your XP and your streak. That week is over, so it deals no damage.';
  }

  function showResult(result: SessionResult | null): void {
    if (result) return navigation.replace('Results', { result });
    toast('Added to your history.');
    navigation.goBack();
  }

  return (
    <SessionEditor
      title={TITLE}
      initialForm={createForm(name, route.params.day, now())}
      initialDraft={createNewDraft(suggestedExercises)}
      stakes={stakes}
      getHint={getHint}
      save={(account, { minutes, ...form }, exercises) =>
        logPastWorkout(account, { ...form, exercises, routineId, durationMinutes: Number(minutes) })
      }
      onSaved={showResult}
    />
  );
}
