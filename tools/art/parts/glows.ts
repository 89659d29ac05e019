import {
  applyTransform,
  createStar,
  drawGlow,
  fillPath,
  strokePath,
  type Drawing,
} from '@tokkun/art';

export function drawFlare(x: number, y: number, radius: number, color: string): Drawing {
  return [
    drawGlow(x, y, radius, radius, color),
    fillPath(createStar(x, y, radius, radius / 9), '#FFFFFF', 0.95),
  ];
}

export function drawLensFlare(x: number, y: number, radius: number, color: string): Drawing {
  return [
    drawGlow(x, y, radius * 0.7, radius * 0.5, color, 0.75),
    applyTransform(
      `translate(${x} ${y}) rotate(-10) scale(1 0.5)`,
      fillPath(createStar(0, 0, radius, radius * 0.07), '#FFFFFF', 0.95),
    ),
  ];
}

export function drawGlint(x: number, y: number, radius: number, color = '#FFF3C4'): Drawing {
  return [
    fillPath(createStar(x, y, radius * 0.55, radius / 5, 8), color, 1),
    fillPath(createStar(x, y, radius, radius / 7), '#FFFFFF', 1),
  ];
}

export function drawSparkle(radius: number, color = '#FFFFFF'): Drawing {
  return fillPath(createStar(0, 0, radius, radius * 0.22), color);
}

export function drawNeon(path: string, color: string, width = 4): Drawing {
  return [
    strokePath(path, color, width * 4, 0.2),
    strokePath(path, color, width * 1.9, 0.85),
    strokePath(path, '#FFFFFF', width * 0.8, 0.95),
  ];
}
