export type GradientStop = readonly [offset: number, color: string, opacity?: number];

/** Spans the bounding box of the path that it fills. */
export type Gradient =
  | { kind: 'linear'; stops: readonly GradientStop[]; angle: number }
  | { kind: 'radial'; stops: readonly GradientStop[] };

export type Paint = string | Gradient;

export interface PathNode {
  path: string;
  fill: Paint;
  stroke?: string;
  strokeWidth?: number;
  opacity?: number;
}

export interface GroupNode {
  children: Drawing;
  transform?: string;
  clipPath?: string;
  opacity?: number;
  /** A Gaussian blur's standard deviation. */
  blur?: number;
}

/** A list is painted in order, back to front. */
export type Drawing = PathNode | GroupNode | Drawing[] | false | null | undefined;

/** `angle` is in degrees: 0 runs left to right, and 90 top to bottom. */
export function createLinearGradient(stops: readonly GradientStop[], angle = 90): Gradient {
  return { kind: 'linear', stops, angle };
}

export function createRadialGradient(stops: readonly GradientStop[]): Gradient {
  return { kind: 'radial', stops };
}

export function fillPath(path: string, fill: Paint, opacity?: number): Drawing {
  return { path, fill, opacity };
}

export function strokePath(
  path: string,
  stroke: string,
  strokeWidth: number,
  opacity?: number,
): Drawing {
  return { path, fill: 'none', stroke, strokeWidth, opacity };
}

export function outlinePath(path: string, fill: Paint, stroke: string, strokeWidth = 2.4): Drawing {
  return { path, fill, stroke, strokeWidth };
}

/** `transform` is an SVG transform list, such as `translate(10 20) rotate(15)`. */
export function applyTransform(transform: string, children: Drawing): Drawing {
  return { transform, children };
}

export function applyOpacity(opacity: number, children: Drawing): Drawing {
  return { opacity, children };
}

/** Only for art that is rendered to a file: filters are slow on a phone. */
export function applyBlur(blur: number, children: Drawing): Drawing {
  return { blur, children };
}

/** On a phone, `clipPath` must not overlap itself: iOS and Android disagree on the fill rule. */
export function clipToPath(clipPath: string, children: Drawing): Drawing {
  return { clipPath, children };
}

/** Returns `children` and its reflection in x = 0. */
export function addMirror(children: Drawing): Drawing {
  return [children, applyTransform('scale(-1 1)', children)];
}

export function listNodes(drawing: Drawing): (PathNode | GroupNode)[] {
  if (!drawing) return [];
  return Array.isArray(drawing) ? drawing.flatMap(listNodes) : [drawing];
}
