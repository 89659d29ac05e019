import { formatPoint, getPolarPoint, type Point } from './paths';

/** The outline is smooth through a vertex unless it is marked as a corner. */
export type Vertex = readonly [x: number, y: number, corner?: 'corner'];

/** A point on a centre line, with the shape's full width there. */
export type SpinePoint = readonly [x: number, y: number, width: number];

export interface SpineSample {
  x: number;
  y: number;
  width: number;
  /** The direction of travel in degrees, clockwise from the positive x axis. */
  angle: number;
}

const TUBE_SAMPLES_PER_SPAN = 4;

function getItem<T>(items: readonly T[], index: number, isClosed: boolean): T {
  const lastIndex = items.length - 1;
  const item = isClosed
    ? items.at(index % items.length)
    : items[Math.max(0, Math.min(lastIndex, index))];
  if (!item) throw new Error('items must not be empty');
  return item;
}

function formatControlPoint([x, y, corner]: Vertex, from: Vertex, to: Vertex): string {
  return formatPoint(corner ? [x, y] : [x + (to[0] - from[0]) / 6, y + (to[1] - from[1]) / 6]);
}

/** A Catmull-Rom spline, written as cubic Bézier spans. */
function createSpline(vertices: readonly Vertex[], isClosed: boolean): string {
  const getVertex = (index: number): Vertex => getItem(vertices, index, isClosed);
  const spans = vertices.slice(0, isClosed ? undefined : -1).map((start, index) => {
    const end = getVertex(index + 1);
    const first = formatControlPoint(start, getVertex(index - 1), end);
    const second = formatControlPoint(end, getVertex(index + 2), start);
    return `C${first} ${second} ${formatPoint([end[0], end[1]])}`;
  });
  const [x, y] = getVertex(0);
  return `M${formatPoint([x, y])}${spans.join('')}`;
}

/** A closed outline through `vertices`. */
export function createShape(vertices: readonly Vertex[]): string {
  return `${createSpline(vertices, true)}Z`;
}

/** An open line through `vertices`. */
export function createCurve(vertices: readonly Vertex[]): string {
  return createSpline(vertices, false);
}

/** The point of the smooth line through `spine` at `ratio`, from 0 at its start to 1 at its end. */
export function sampleSpine(spine: readonly SpinePoint[], ratio: number): SpineSample {
  const position = ratio * (spine.length - 1);
  const spanIndex = Math.min(Math.floor(position), spine.length - 2);
  const t = position - spanIndex;

  function interpolateAxis(axis: 0 | 1 | 2): { value: number; slope: number } {
    const getValue = (offset: number): number => getItem(spine, spanIndex + offset, false)[axis];
    const [before, start, end, after] = [getValue(-1), getValue(0), getValue(1), getValue(2)];
    const linear = (end - before) / 2;
    const quadratic = before - 2.5 * start + 2 * end - after / 2;
    const cubic = (after - before) / 2 + 1.5 * (start - end);
    return {
      value: start + linear * t + quadratic * t ** 2 + cubic * t ** 3,
      slope: linear + 2 * quadratic * t + 3 * cubic * t ** 2,
    };
  }

  const x = interpolateAxis(0);
  const y = interpolateAxis(1);
  return {
    x: x.value,
    y: y.value,
    width: Math.max(0, interpolateAxis(2).value),
    angle: (Math.atan2(y.slope, x.slope) * 180) / Math.PI,
  };
}

/** The outline of a limb, tail, neck or ribbon along `spine`. An end is round, or pointed at width 0. */
export function createTube(spine: readonly SpinePoint[]): string {
  const spanCount = (spine.length - 1) * TUBE_SAMPLES_PER_SPAN;
  const samples = Array.from({ length: spanCount + 1 }, (_, index) =>
    sampleSpine(spine, index / spanCount),
  );
  const getEdgePoint = ({ x, y, width, angle }: SpineSample, turn: number): Point =>
    getPolarPoint([x, y], width / 2, angle + turn);
  const createCap = (sample: SpineSample, turn: number): string =>
    `A${formatPoint([sample.width / 2, sample.width / 2])} 0 0 1 ${formatPoint(getEdgePoint(sample, turn))}`;
  const leftEdge = createCurve(samples.map((sample) => getEdgePoint(sample, -90)));
  const rightEdge = createCurve(samples.map((sample) => getEdgePoint(sample, 90)).reverse());
  return [
    leftEdge,
    createCap(sampleSpine(spine, 1), 90),
    rightEdge.replace('M', 'L'),
    createCap(sampleSpine(spine, 0), -90),
    'Z',
  ].join('');
}
