import fc from 'fast-check';

import { fieldText, findSetFault, followersOf, formatWeight, parseField, typeIntoSet } from '..';
import { isPartialInput } from '../setInput';
import { aSet, lifted } from './builders';

describe('typing a value', () => {
  test.each(['62,5', '62.5', ' 62.50 '])('%p is 62.5 kg', (text) => {
    expect(parseField('weightKg', text, 'kg')).toBe(62.5);
  });

  test.each(['8.5', '-1', '1e3', 'abc', '201', '0x10', 'Infinity', '.', '1:30', '1,000'])(
    '%p is no number of reps',
    (text) => {
      const set = typeIntoSet(aSet(), 'reps', text, 'kg');
      expect(findSetFault(set, 'weight-reps', 'kg')?.message).toBe('Enter 0 to 200 whole reps');
      expect(fieldText(set, 'reps', 'kg')).toBe(text);
    },
  );

  test.each([
    ['500', 'kg', undefined],
    ['600', 'kg', 'Enter 0 to 500 kg'],
    ['1,050', 'kg', 'Enter 0 to 500 kg'],
    ['1102.3', 'lb', undefined],
    ['1,102.3', 'lb', undefined],
    ['1,102.4', 'lb', 'Enter 0 to 1,102.3 lb'],
    ['1,10.2', 'lb', 'Enter 0 to 1,102.3 lb'],
    ['1102.4', 'lb', 'Enter 0 to 1,102.3 lb'],
  ] as const)('%s %s gives the error %p', (text, unit, message) => {
    const set = typeIntoSet(aSet({ reps: 5 }), 'weightKg', text, unit);
    expect(findSetFault(set, 'weight-reps', unit)?.message).toBe(message);
  });

  test.each([
    ['90', 90],
    ['1:30', 90],
    ['2:00:00', 7200],
    ['7201', undefined],
    ['1:75', undefined],
    ['1.5', undefined],
    ['3.00', undefined],
    ['3,00', undefined],
    ['1,000', undefined],
  ])('a time of %s is %p seconds', (text, seconds) => {
    expect(parseField('seconds', text, 'kg')).toBe(seconds);
  });

  test.each([
    ['1,050', 'lb', '1050'],
    ['1,05', 'lb', '1.05'],
    ['0,500', 'kg', '0.5'],
    ['62,500', 'kg', '62.5'],
  ] as const)('a weight of %s %s is %s', (text, unit, expected) => {
    expect(fieldText(typeIntoSet(aSet(), 'weightKg', text, unit), 'weightKg', unit)).toBe(expected);
  });

  test('distance is in kilometres or miles', () => {
    expect(parseField('distanceMeters', '2,5', 'kg')).toBe(2500);
    expect(parseField('distanceMeters', '1', 'lb')).toBe(1609.344);
  });

  test('empty reps cannot be ticked, 0 reps can, and an empty weight is no load', () => {
    expect(findSetFault(aSet({ weightKg: 60 }), 'weight-reps', 'kg')?.field).toBe('reps');
    expect(findSetFault(aSet({ reps: 0 }), 'weight-reps', 'kg')).toBeNull();
    expect(findSetFault(aSet({ distanceMeters: 5 }), 'time-distance', 'kg')?.field).toBe('seconds');
  });

  test.each([
    ['weightKg', '600', false],
    ['reps', '', false],
    ['weightKg', '', true],
    ['reps', '9', true],
  ] as const)('a ticked set whose %s becomes %p stays ticked: %p', (field, text, done) => {
    expect(typeIntoSet(lifted(60, 8), field, text, 'kg').done).toBe(done);
  });
});

describe('partial input', () => {
  test.each([
    ['seconds', '1:', true],
    ['seconds', '1:3', true],
    ['seconds', '1:05:', true],
    ['weightKg', ',', true],
    ['reps', '', true],
    ['seconds', '1:30', false],
    ['seconds', '1:7', false],
    ['weightKg', '', false],
    ['weightKg', '600', false],
    ['reps', '.', false],
  ] as const)('in a ticked set, %s %p is partial: %p', (field, text, expected) => {
    expect(isPartialInput(lifted(60, 8), field, text)).toBe(expected);
  });

  test('clearing an unticked set is complete input', () => {
    expect(isPartialInput(aSet({ reps: 8 }), 'reps', '')).toBe(false);
  });
});

describe('units', () => {
  test('115 lb is 52.16 kg', () => {
    expect(formatWeight(parseField('weightKg', '115', 'lb')!, 'kg')).toBe('52.16 kg');
  });

  test('135 lb, like any typed weight, shows as it was typed', () => {
    const unit = fc.constantFrom('kg' as const, 'lb' as const);
    fc.assert(
      fc.property(fc.nat(50_000), unit, (hundredths, unit) => {
        const text = String(hundredths / 100);
        expect(fieldText(typeIntoSet(aSet(), 'weightKg', text, unit), 'weightKg', unit)).toBe(text);
      }),
      { seed: 1, examples: [[13_500, 'lb']] },
    );
  });
});

describe('sets that follow what is typed', () => {
  test('later sets at the same weight follow, and ticked sets and warm-ups do not', () => {
    const open = () => aSet({ weightKg: 60, reps: 8 });
    const sets = [open(), open(), lifted(60, 8), aSet({ weightKg: 60, warmUp: true }), open()];
    expect(followersOf(sets, sets[1]!.id, 'weightKg')).toEqual([sets[4]!.id]);
    expect(followersOf(sets, sets[1]!.id, 'reps')).toEqual([]);
    expect(followersOf(sets, sets[2]!.id, 'weightKg')).toEqual([]);
  });

  test('a pyramid keeps its steps, and empty fields are filled', () => {
    const sets = [aSet({ weightKg: 50 }), aSet({ weightKg: 60 }), aSet({ weightKg: 50 })];
    expect(followersOf(sets, sets[0]!.id, 'weightKg')).toEqual([]);
    expect(followersOf(sets, sets[0]!.id, 'reps')).toHaveLength(2);
  });
});
