import range from 'lodash/range';

import { openFile, readHistory } from '..';
import { CHUNK_BYTES } from '../textReader';
import { read } from './reading';

const HEADER = 'Date,Exercise,kg,Reps,Comment\r\n';
const createRow = (note: string): string => `2024-01-15,Dip,5,8,${note}\r\n`;

test('a row reads the same wherever a chunk ends in it', async () => {
  const row = '2024-01-16,Élan,5,8,"重 ""a"", ""b""\r\nc"\r\n';
  for (const offset of range(Buffer.byteLength(row))) {
    const padding = 'x'.repeat(CHUNK_BYTES - offset - HEADER.length - createRow('').length);
    const { workouts, skipped } = await read(`${HEADER}${createRow(padding)}${row}never,Dip,5,8,`);
    expect(workouts[1]?.entries).toMatchObject([
      { exercise: { name: 'Élan' }, note: '重 "a", "b"\nc' },
    ]);
    expect(skipped).toMatchObject([{ line: 5 }]);
  }
});

test('no read is larger than a chunk', async () => {
  const blob = new Blob([HEADER, createRow('x'.repeat(1000)).repeat(400)]);
  const slice = jest.spyOn(blob, 'slice');
  await readHistory(await openFile(blob));
  expect(Math.max(...slice.mock.calls.map(([start, end]) => end! - start!))).toBe(CHUNK_BYTES);
});

test('an invalid byte in a later chunk refuses the file', async () => {
  const text = HEADER + createRow('x'.repeat(CHUNK_BYTES)) + createRow('café');
  await expect(read(Buffer.from(text, 'latin1'))).rejects.toThrow('not UTF-8');
});

test('a quotation mark that stays open is refused before the end of the file', async () => {
  const pace = jest.fn();
  const blob = new Blob([HEADER, createRow('"open'), 'x'.repeat(8_000_000)]);
  await expect(openFile(blob, pace)).rejects.toThrow('Line 2 opens a quotation mark');
  expect(pace.mock.lastCall[0]).toBeLessThan(0.3);
});
