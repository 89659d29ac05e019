import { editSession } from '../../../actions/workout';
import { finished, logSquats, openLifter } from '../../../actions/workout/__tests__/lifter';
import {
  draftOf,
  withAnotherSet,
  withChanged,
  withExercise,
  withoutSet,
  withTyped,
} from '../draft';

async function openDraft() {
  const account = await openLifter();
  const { sessionId } = await logSquats(account, '60');
  const draft = draftOf(await finished(account, sessionId));
  return { account, draft, squat: draft.exercises[0]! };
}

test.each([
  ['weightKg', '600', 'Enter 0 to 500 kg'],
  ['reps', '', 'Enter the reps first'],
] as const)(
  '%s of "%s" stops the save instead of dropping the set',
  async (field, text, message) => {
    const { account, draft, squat } = await openDraft();
    const typed = withTyped(squat, squat.sets[0]!, { field, text, unit: 'kg' });
    await expect(editSession(account, withChanged(draft, typed))).rejects.toThrow(message);
  },
);

test('added sets and exercises are saved, and an exercise goes with its last set', async () => {
  const { account, draft, squat } = await openDraft();
  const withPlank = withExercise(draft, account.catalog.getState().exercise('plank'));
  const plank = withPlank.exercises[1]!;
  const held = withAnotherSet(
    withTyped(plank, plank.sets[0]!, { field: 'seconds', text: '1:30', unit: 'kg' }),
  );
  const emptied = squat.sets.reduce((exercise, { id }) => withoutSet(exercise, id), squat);

  await editSession(account, withChanged(withChanged(withPlank, held), emptied));
  expect((await finished(account, draft.sessionId)).exercises).toMatchObject([
    { exerciseId: 'plank', sets: [{ seconds: 90 }, { seconds: 90 }] },
  ]);
});
