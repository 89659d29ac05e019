/** SQL that puts a REAL into JSON with all its digits. Left alone, SQLite would keep only 15. */
export const exactReal = (column: string): string =>
  `json(iif(${column} IS NULL, 'null', quote(${column})))`;
