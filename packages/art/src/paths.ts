import chunk from 'lodash/chunk';

export type Point = readonly [x: number, y: number];

/** `bend` displaces the middle sideways: clockwise from the direction of travel if positive. */
export type Segment = readonly [
  startX: number,
  startY: number,
  endX: number,
  endY: number,
  width: number,
  bend?: number,
];

export function formatPoint([x, y]: Point): string {
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

/** `angle` is in degrees, clockwise from the positive x axis. */
export function getPolarPoint([x, y]: Point, radius: number, angle: number): Point {
  const radians = (angle * Math.PI) / 180;
  return [x + radius * Math.cos(radians), y + radius * Math.sin(radians)];
}

export function createEllipse(x: number, y: number, radiusX: number, radiusY = radiusX): string {
  const arc = `A${formatPoint([radiusX, radiusY])} 0 1 1 `;
  const left = formatPoint([x - radiusX, y]);
  return `M${left}${arc}${formatPoint([x + radiusX, y])}${arc}${left}Z`;
}

export function createPolygon(points: readonly Point[]): string {
  return `M${points.map(formatPoint).join('L')}Z`;
}

export function createRectangle(
  left: number,
  top: number,
  width: number,
  height: number,
  radius = 0,
): string {
  const right = left + width;
  const bottom = top + height;
  return [
    `M${left + radius} ${top}`,
    `H${right - radius}Q${right} ${top} ${right} ${top + radius}`,
    `V${bottom - radius}Q${right} ${bottom} ${right - radius} ${bottom}`,
    `H${left + radius}Q${left} ${bottom} ${left} ${bottom - radius}`,
    `V${top + radius}Q${left} ${top} ${left + radius} ${top}Z`,
  ].join('');
}

export function createStar(
  x: number,
  y: number,
  outerRadius: number,
  innerRadius: number,
  tipCount = 4,
): string {
  return createPolygon(
    Array.from({ length: tipCount * 2 }, (_, index) =>
      getPolarPoint([x, y], index % 2 ? innerRadius : outerRadius, (index * 180) / tipCount - 90),
    ),
  );
}

/** Formats the point at a `ratio` of the segment's length, moved sideways by `offset`. */
function formatSegmentPoint(segment: Segment, ratio: number, offset: number): string {
  const [startX, startY, endX, endY] = segment;
  const deltaX = endX - startX;
  const deltaY = endY - startY;
  const scale = offset / Math.hypot(deltaX, deltaY);
  return formatPoint([
    startX + deltaX * ratio - deltaY * scale,
    startY + deltaY * ratio + deltaX * scale,
  ]);
}

/** A curved spike, open at its start and pointed at its end: hair, horns, claws and flames. */
export function createSpike(segment: Segment, rootRatio = 0.9): string {
  const [, , , , width, bend = 0] = segment;
  const format = (ratio: number, offset: number): string =>
    formatSegmentPoint(segment, ratio, offset);
  const rootOffset = (width * rootRatio) / 2;
  return [
    `M${format(0, -rootOffset)}`,
    `C${format(0.3, bend - width * 0.7)} ${format(0.68, bend - width * 0.45)} ${format(1, 0)}`,
    `C${format(0.68, bend + width * 0.45)} ${format(0.3, bend + width * 0.7)} ${format(0, rootOffset)}`,
  ].join('');
}

/** A brush stroke that tapers at both ends. */
export function createBrushStroke(segment: Segment): string {
  const [, , , , width, bend = 0] = segment;
  const format = (ratio: number, offset: number): string =>
    formatSegmentPoint(segment, ratio, offset);
  return [
    `M${format(0, 0)}`,
    `Q${format(0.5, 2 * bend - width)} ${format(1, 0)}`,
    `Q${format(0.5, 2 * bend + width)} ${format(0, 0)}Z`,
  ].join('');
}

/** Closes `halfPath` with its reflection. It uses absolute M, L, Q and C, and starts and ends on x = 0. */
export function createSymmetricPath(halfPath: string): string {
  const commands = (halfPath.match(/[MLQC][^MLQC]+/g) ?? []).map((text) => ({
    letter: text.charAt(0),
    points: chunk(text.match(/-?[\d.]+/g), 2).map(([x, y]) => `${-Number(x)} ${y}`),
  }));
  const reflected = commands.slice(1).map(({ letter, points }, index) => {
    const controlPoints = points.slice(0, -1).reverse();
    return letter + [...controlPoints, commands[index]?.points.at(-1)].join(' ');
  });
  return `${halfPath}${reflected.reverse().join('')}Z`;
}
