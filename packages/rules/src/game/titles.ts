export interface Title {
  name: string;
  /** 2 for the second victory over the same boss, and so on. */
  number: number;
}

const NUMERALS = Object.entries({
  M: 1000,
  CM: 900,
  D: 500,
  CD: 400,
  C: 100,
  XC: 90,
  L: 50,
  XL: 40,
  X: 10,
  IX: 9,
  V: 5,
  IV: 4,
  I: 1,
});

function romanNumeral(number: number): string {
  const largest = NUMERALS.find(([, value]) => value <= number);
  return largest ? largest[0] + romanNumeral(number - largest[1]) : '';
}

export function titleText({ name, number }: Title): string {
  return number > 1 ? `${name} ${romanNumeral(number)}` : name;
}
