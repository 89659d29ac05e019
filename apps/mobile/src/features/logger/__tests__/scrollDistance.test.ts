import { getScrollDistance } from '../scrollDistance';

const VISIBLE = { top: 100, bottom: 700 };
const createRow = (top: number) => ({ top, bottom: top + 50 });

test('a visible row needs no scrolling', () => {
  expect(getScrollDistance(createRow(110), createRow(0), VISIBLE)).toBe(0);
});

test('a row below the list is scrolled to the bottom edge, with room for its error', () => {
  expect(getScrollDistance(createRow(800), createRow(740), VISIBLE)).toBe(182);
});

test('a row above the list is scrolled in with its heading', () => {
  expect(getScrollDistance(createRow(-200), createRow(-380), VISIBLE)).toBe(-590);
});

test('a heading that is too far above its row is left out of view', () => {
  expect(getScrollDistance(createRow(-200), createRow(-1000), VISIBLE)).toBe(-818);
});
