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

export function speedLinesPath({ width, height, x, y, radius }: SceneFrame): string {
  const reach = Math.hypot(width, height);
  const count = 56;
  const pointAt = (angle: number, distance: number): string =>
    `${(x + Math.cos(angle) * distance).toFixed(1)} ${(y + Math.sin(angle) * distance).toFixed(1)}`;

  return range(count)
    .map((index) => {
      const angle = ((index + scatter(index, Math.SQRT2)) / count) * 2 * Math.PI;
      const spread = 0.003 + 0.012 * scatter(index, Math.E);
      const start = radius * (1.12 + 0.7 * scatter(index, Math.LN2));
      return `M${pointAt(angle, start)}L${pointAt(angle - spread, reach)}L${pointAt(angle + spread, reach)}Z`;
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
