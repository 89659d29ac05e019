import type { Exercise, Joint } from '@tokkun/contract';
import { findAdjustment, findJointSparingSubstitute } from '@tokkun/rules';
import type { Adjustment, Feedback, GuidedStep, Session } from '@tokkun/rules';

import type { Account } from '../../account/account';
import { getLoading } from './getLoading';
import { readSessionAbilities } from './readSessionAbilities';

/** A mission stays timed and free of equipment. */
function listCandidates(account: Account, { kind }: Session): readonly Exercise[] {
  const { exercises } = account.catalog.getState();
  if (kind !== 'mission') return exercises;
  return exercises.filter(({ logging, equipment }) => logging === 'time' && equipment.length === 0);
}

export async function readAdjustment(
  account: Account,
  session: Session,
  { exercise, set }: GuidedStep,
  feedback: Feedback,
): Promise<Adjustment> {
  const { equipment, limits } = await readSessionAbilities(account);
  // A finished exercise may be offered, so that a change of version can be taken back.
  const unfinishedEntries = session.exercises.filter(({ sets }) => sets.some(({ done }) => !done));
  return findAdjustment(feedback, {
    exercise,
    set,
    loading: getLoading(account, exercise.id),
    ownedEquipment: equipment,
    limits,
    catalog: listCandidates(account, session),
    inSession: unfinishedEntries.map(({ exerciseId }) => exerciseId),
  });
}

export interface PainOptions {
  joint: Joint;
  substitute: Exercise | null;
  /** True if the profile already has `joint` as a limit. */
  isKnownLimit: boolean;
}

export async function readPainOptions(
  account: Account,
  session: Session,
  exercise: Exercise,
  joint: Joint,
): Promise<PainOptions> {
  const abilities = await readSessionAbilities(account);
  const substitute = findJointSparingSubstitute(exercise, joint, {
    abilities,
    exercises: listCandidates(account, session),
    excludedIds: session.exercises.map(({ exerciseId }) => exerciseId),
  });
  return { joint, substitute, isKnownLimit: abilities.limits.includes(joint) };
}
