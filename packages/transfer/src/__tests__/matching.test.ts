import { exercises } from '@tokkun/content';

import { createMatcher } from '..';

const match = createMatcher(exercises);
const matchName = (name: string, custom = false) =>
  match({ name, custom, category: null, muscles: [], equipment: [] })?.name;

test('every name and alias of the catalog finds its own exercise', () => {
  const lost = exercises.flatMap(({ name, aliases }) =>
    [name, ...aliases].filter((spelling) => matchName(spelling) !== name),
  );
  expect(lost).toEqual([]);
});

test.each([
  ['  BENCH  press (barbell)', 'Barbell bench press'],
  ['Decline Bench Press (Barbell)', 'Decline barbell bench press'],
  ['Squat (Smith Machine)', 'Smith machine squat'],
  ['Romanian Deadlift (Dumbbell)', 'Dumbbell Romanian deadlift'],
  ['Pull Up (Assisted)', 'Assisted pull-up'],
  ['Bench Press (Dambıl)', 'Dumbbell bench press'],
  ['Hip Thrust (Langhantel)', 'Barbell hip thrust'],
  ['pullups', 'Pull-up'],
  ['DB shrugs', 'Dumbbell shrug'],
  ['Crunch (Weighted)', 'Crunch'],
  ['Deadlift (Hex Bar)', 'Trap bar deadlift'],
  ['Cable Core Pallof Press', 'Pallof press'],
  ['Shoulder Press (Plate Loaded)', 'Machine shoulder press'],
  ['Tricep Pushdown (Rope)', 'Rope pushdown'],
  ['Standing Barbell Shoulder Press', 'Barbell overhead press'],
  ['Standing Dumbbell Shoulder Press', 'Dumbbell overhead press'],
  ['Dumbbell Alternate Bicep Curl', 'Dumbbell curl'],
  ['Facepulls', 'Face pull'],
])('%s is %s', (name, expected) => expect(matchName(name)).toBe(expected));

describe.each(
  Object.entries({
    Spanish: {
      'Press de Piernas': 'leg-press',
      'Press de Banca Inclinado (Mancuerna)': 'incline-dumbbell-bench-press',
      'Jalón al Pecho (Cable)': 'lat-pulldown',
      'Remo Inclinado (Barra)': 'barbell-row',
      'Remo Sentado con Agarre en V (Cable)': 'seated-cable-row',
      'Peso muerto rumano con mancuernas': 'dumbbell-romanian-deadlift',
      'Curl de Piernas Acostado (Máquina)': 'lying-leg-curl',
      'Vuelos Posteriores (Máquina)': 'machine-reverse-fly',
      'Elevaciones laterales en polea': 'cable-lateral-raise',
    },
    Portuguese: {
      'Rosca Direta (Halter)': 'dumbbell-curl',
      'Supino (Barra)': 'barbell-bench-press',
      'Barra Fixa': 'pull-up',
      'Cadeira Flexora (Máquina)': 'seated-leg-curl',
      'Mesa Flexora (Máquina)': 'lying-leg-curl',
      'Remada Alta (Barra)': 'barbell-upright-row',
    },
    German: {
      'Schrägbankdrücken (Kurzhantel)': 'incline-dumbbell-bench-press',
      Langhantelrudern: 'barbell-row',
      'Liegendes Beinbeugen (Maschine)': 'lying-leg-curl',
      Beinstrecker: 'leg-extension',
      Beinpresse: 'leg-press',
      'Seitheben (Kabelzug)': 'cable-lateral-raise',
      'Trizepsdrücken mit dem Seil': 'rope-pushdown',
      'Überkopf-Trizepsstrecken (Kabelzug)': 'cable-overhead-triceps-extension',
      'Bizepscurls (SZ-Stange)': 'ez-bar-curl',
      'Iso-Laterales Rudern': 'iso-lateral-row',
      Hüftabduktion: 'machine-hip-abduction',
      Klimmzüge: 'pull-up',
    },
    French: {
      'Développé Couché Incliné (Haltère)': 'incline-dumbbell-bench-press',
      'Soulevé de Terre Roumain (Barre)': 'romanian-deadlift',
      'Rowing Assis (Machine)': 'machine-row',
      'Tirage Poitrine (Poulie)': 'lat-pulldown',
      'Presse à Cuisses': 'leg-press',
      'Presse Épaules Assis (Machine)': 'machine-shoulder-press',
      'Élévation Latérale (Haltère)': 'dumbbell-lateral-raise',
      'Extension Triceps Corde': 'rope-pushdown',
      'Tractions lestées': 'pull-up',
    },
    Italian: {
      'Panca Piana (Bilanciere)': 'barbell-bench-press',
      'Stacco da Terra Rumeno (Bilanciere)': 'romanian-deadlift',
      'Rematore al Cavo da Seduto - Presa Larga': 'wide-grip-cable-row',
      'Lento in Avanti in Piedi (Bilanciere)': 'barbell-overhead-press',
      'Bicipiti Martello (Manubrio)': 'hammer-curl',
      'Leg Press (Macchina)': 'leg-press',
      'Chest Press (Macchina)': 'machine-chest-press',
      'Croci ai Cavi': 'cable-crossover',
      Trazione: 'pull-up',
    },
  }),
)('in %s', (_, idsByName) => {
  test.each(Object.entries(idsByName))('%s is %s', (name, expectedId) => {
    expect(matchName(name)).toBe(exercises.find(({ id }) => id === expectedId)!.name);
  });
});

test.each([
  'Bench Press (Cable)',
  'Incline Bench Press (Smith Machine)',
  'Hack Squat (Barbell)',
  'Sumo Squat (Barbell)',
  'Chin Up (Assisted)',
  'Cable Twist (Down to up)',
  'Back Extension (Machine)',
  'Triceps Extension',
  'Triceps Extension (Cable)',
  'Cycling',
  'Standing Leg Curl',
  'Leg Curl',
  'Seated Overhead Press (Barbell)',
  'Single Leg Press (Machine)',
  'Reverse Grip Barbell Row',
  'Rope Cable Curl',
  'Rack Deadlift',
  'Zercher Squat (Barbell)',
  'Bench Press + Fly',
  'Supino Inclinado no Smith',
  'Curl Inversé (Barre)',
  'Einarmiges Rudern (Kabel)',
  'Press',
  '(-)',
  'constructor',
])('%s is joined to nothing', (name) => expect(matchName(name)).toBeUndefined());

test('an exercise that the user made is not taken for an alias', () => {
  expect(matchName('Bench press', true)).toBeUndefined();
});
