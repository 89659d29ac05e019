export const APP_SOURCES = ['strong', 'hevy', 'fitnotes', 'fitbod', 'jefit', 'tokkun'] as const;
export type AppSource = (typeof APP_SOURCES)[number];

/** `spreadsheet` is a table with the required columns, whose header identifies no app. */
export type Source = AppSource | 'spreadsheet';

export const SOURCE_NAMES: Record<Source, string> = {
  strong: 'Strong',
  hevy: 'Hevy',
  fitnotes: 'FitNotes',
  fitbod: 'Fitbod',
  jefit: 'JEFIT',
  tokkun: 'Tokkun',
  spreadsheet: 'CSV',
};
