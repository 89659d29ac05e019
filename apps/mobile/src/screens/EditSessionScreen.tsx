import {
  MINUTE,
  hasStartTime,
  isBeforeFirstDay,
  type LocalDate,
  type Session,
} from '@tokkun/rules';
import isEqual from 'lodash/isEqual';
import type { ReactNode } from 'react';

import { editSession } from '../actions/workout';
import { useRead } from '../features/data';
import { createDraft } from '../features/history/draft';
import { MissingSession } from '../features/history/MissingSession';
import { SessionEditor } from '../features/history/SessionEditor';
import type { SessionForm } from '../features/history/SessionFields';
import { BEFORE_FIRST_DAY_HINT } from '../features/history/stakes';
import type { ScreenProps } from '../navigation/types';
import { readSessionDetail, type SessionDetail } from '../queries/progress/history';
import { useTerms } from '../theme/useTerms';

function createForm(session: Session): SessionForm {
  const { name, note, day, startTime, startedAt, endedAt } = session;
  const time = hasStartTime(session) ? startTime.slice(0, 'HH:mm'.length) : '';
  const minutes = endedAt === null ? '' : String(Math.round((endedAt - startedAt) / MINUTE));
  return { name, note, timing: { day, time }, minutes };
}

function getHint({ kind, stakes }: SessionDetail, day: LocalDate): string {
  if (kind === 'imported') return 'An imported workout earns no XP, whatever its date.';
  if (isBeforeFirstDay(stakes, day)) return BEFORE_FIRST_DAY_HINT;
  return 'Saving works out its XP, damage and records again. A new date never moves damage to another week.';
}

export function EditSessionScreen({ navigation, route }: ScreenProps<'EditSession'>): ReactNode {
  const { sessionId } = route.params;
  const { term } = useTerms();
  const read = useRead(readSessionDetail, sessionId);
  const session = read.data;
  if (!session) return <MissingSession read={read} />;

  const initialForm = createForm(session);
  return (
    <SessionEditor
      title={`Edit ${term('workout')}`}
      initialForm={initialForm}
      initialDraft={createDraft(session.exercises)}
      stakes={session.stakes}
      getHint={(day) => getHint(session, day)}
      save={(account, { name, note, timing, minutes }, exercises) =>
        editSession(account, {
          sessionId,
          name,
          note,
          exercises,
          timing: isEqual(timing, initialForm.timing) ? undefined : timing,
          durationMinutes: minutes === initialForm.minutes ? undefined : Number(minutes),
        })
      }
      onSaved={() => navigation.goBack()}
    />
  );
}
