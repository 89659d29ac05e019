import { typeIntoSet } from '@tokkun/rules';

import { editSession } from '../../../actions/workout';
import { finished, logSquats, openLifter } from '../../../actions/workout/__tests__/lifter';
import { createBlankExercise, createDraft, reduceDraft } from '../draft';

let account;
let sessionId;
let draft;

beforeEach(async () => {
  account = await openLifter();
  ({ sessionId } = await logSquats(account, '60'));
  draft = createDraft((await finished(account, sessionId)).exercises);
});

const dispatch = (action) => (draft = reduceDraft(draft, action));
const save = () => editSession(account, { sessionId, name: 'Legs', note: '', ...draft });

function typeIntoFirstSet({ id, sets }, field, text) {
  const set = typeIntoSet(sets[0], field, text, 'kg');
  dispatch({ type: 'change-set', sessionExerciseId: id, set });
}

function addPlank() {
  const exercise = createBlankExercise(account.catalog.getState().exercise('plank'));
  typeIntoFirstSet(
    dispatch({ type: 'add-exercise', exercise }).exercises.at(-1),
    'seconds',
    '1:30',
  );
  return draft.exercises.at(-1);
}

test.each([
  ['weightKg', '600', 'Enter 0 to 500 kg'],
  ['reps', '', 'Enter the reps first'],
])('%s of "%s" stops the save instead of dropping the set', async (field, text, message) => {
  typeIntoFirstSet(draft.exercises[0], field, text);
  await expect(save()).rejects.toThrow(message);
});

test('added sets and exercises are saved', async () => {
  dispatch({ type: 'add-set', sessionExerciseId: addPlank().id });
  await save();
  expect((await finished(account, sessionId)).exercises[1]).toMatchObject({
    exerciseId: 'plank',
    sets: [{ seconds: 90 }, { seconds: 90 }],
  });
});

test('an exercise with no sets left is not saved', async () => {
  for (const { id } of draft.exercises[0].sets)
    dispatch({ type: 'remove', target: { kind: 'set', id } });
  addPlank();
  await save();
  expect((await finished(account, sessionId)).exercises).toMatchObject([{ exerciseId: 'plank' }]);
});

test('undo restores a removed exercise, and then its removed set', () => {
  addPlank();
  const expectedExercises = draft.exercises;
  const [squat] = expectedExercises;
  dispatch({ type: 'remove', target: { kind: 'set', id: squat.sets[1].id } });
  dispatch({ type: 'remove', target: { kind: 'exercise', id: squat.id } });
  dispatch({ type: 'undo' });
  expect(dispatch({ type: 'undo' }).exercises).toEqual(expectedExercises);
});
