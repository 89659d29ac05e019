import range from 'lodash/range';

export interface SceneFrame {
  width: number;
  height: number;
  /** The seal's centre and radius. */
  x: number;
  y: number;
  radius: number;
}

/** Multiples of an irrational number scatter evenly, and the same way on every render. */
const scatter = (index: number, step: number): number => ((index + 1) * step) % 1;

function pointAt({ x, y }: SceneFrame, angle: number, distance: number): string {
  return `${(x + Math.cos(angle) * distance).toFixed(1)} ${(y + Math.sin(angle) * distance).toFixed(1)}`;
}

/** A thin triangle along a ray from the centre; `tip` and `base` are distances along it. */
function sliver(
  frame: SceneFrame,
  turn: number,
  tip: number,
  base: number,
  spread: number,
): string {
  const angle = turn * 2 * Math.PI;
  return `M${pointAt(frame, angle, tip)}L${pointAt(frame, angle - spread, base)}L${pointAt(frame, angle + spread, base)}Z`;
}

export function speedLinesPath(frame: SceneFrame): string {
  const reach = Math.hypot(frame.width, frame.height);
  const count = 56;
  return range(count)
    .map((index) => {
      const turn = (index + scatter(index, Math.SQRT2)) / count;
      const tip = frame.radius * (0.98 + 0.5 * scatter(index, Math.LN2));
      return sliver(frame, turn, tip, reach, 0.004 + 0.016 * scatter(index, Math.E));
    })
    .join('');
}

export function starburstPath(frame: SceneFrame): string {
  const count = 22;
  return range(count)
    .map((index) => {
      const tip = frame.radius * (1.35 + 0.65 * scatter(index, Math.SQRT2));
      return sliver(frame, index / count, tip, frame.radius * 1.06, 0.035);
    })
    .join('');
}

export function scatterParticles({
  x,
  y,
  radius,
}: SceneFrame): { transform: string; opacity: number }[] {
  return range(radius > 60 ? 20 : 9).map((index) => {
    const angle = scatter(index, 0.618034) * 2 * Math.PI;
    const distance = radius * (1.05 + 0.75 * scatter(index, Math.SQRT2));
    const scale = (0.35 + 0.6 * scatter(index, Math.E)) * Math.min(1.2, radius / 55);
    const place = `${x + Math.cos(angle) * distance} ${y + Math.sin(angle) * distance * 0.8}`;
    return {
      transform: `translate(${place}) rotate(${scatter(index, Math.LN2) * 60 - 30}) scale(${scale})`,
      opacity: 0.3 + 0.5 * scatter(index, Math.LN10),
    };
  });
}
