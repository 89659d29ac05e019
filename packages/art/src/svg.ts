import { listNodes } from './drawing';
import type { Drawing, Gradient, GroupNode, Paint, PathNode } from './drawing';
import { getPolarPoint } from './paths';

export type SvgTag =
  | 'defs'
  | 'g'
  | 'path'
  | 'clipPath'
  | 'linearGradient'
  | 'radialGradient'
  | 'stop'
  | 'filter'
  | 'feGaussianBlur';

/** Names are in camel case, as React takes them. */
export type SvgAttributes = Record<string, string | number | undefined>;

export type ElementFactory<T> = (tag: SvgTag, attributes: SvgAttributes, children: T[]) => T;

/** Large enough for any canvas, so that a blur is never cut off at its shape's bounding box. */
const FILTER_REGION = {
  filterUnits: 'userSpaceOnUse',
  x: -2000,
  y: -2000,
  width: 4000,
  height: 4000,
};

/** `opacity` costs an off-screen layer on iOS, which only a path with two paints needs. */
function getOpacityAttribute({ fill, stroke }: PathNode): string {
  if (stroke === undefined) return 'fillOpacity';
  return fill === 'none' ? 'strokeOpacity' : 'opacity';
}

/** Returns the children of an `svg` element. The app builds React elements, and the tools markup. */
export function createSvgElements<T>(
  drawing: Drawing,
  createElement: ElementFactory<T>,
  idPrefix: string,
): T[] {
  const definitions: T[] = [];
  const gradientUrls = new Map<string, string>();

  function addDefinition(tag: SvgTag, attributes: SvgAttributes, children: T[]): string {
    const id = `${idPrefix}-${definitions.length}`;
    definitions.push(createElement(tag, { id, ...attributes }, children));
    return `url(#${id})`;
  }

  function defineGradient(gradient: Gradient): string {
    const stops = gradient.stops.map(([offset, stopColor, stopOpacity = 1]) =>
      createElement('stop', { offset, stopColor, stopOpacity }, []),
    );
    if (gradient.kind === 'radial') return addDefinition('radialGradient', {}, stops);
    const [x1, y1] = getPolarPoint([0.5, 0.5], -0.5, gradient.angle);
    const [x2, y2] = getPolarPoint([0.5, 0.5], 0.5, gradient.angle);
    return addDefinition('linearGradient', { x1, y1, x2, y2 }, stops);
  }

  function resolvePaint(paint: Paint): string {
    if (typeof paint === 'string') return paint;
    const key = JSON.stringify(paint);
    const url = gradientUrls.get(key) ?? defineGradient(paint);
    gradientUrls.set(key, url);
    return url;
  }

  function convertPath(node: PathNode): T {
    const { path, fill, opacity, ...rest } = node;
    const attributes: SvgAttributes = { d: path, fill: resolvePaint(fill), ...rest };
    if (opacity !== undefined) attributes[getOpacityAttribute(node)] = opacity;
    return createElement('path', attributes, []);
  }

  function convertGroup({ children, clipPath, blur, ...rest }: GroupNode): T {
    const attributes: SvgAttributes = rest;
    if (clipPath) {
      const shape = createElement('path', { d: clipPath }, []);
      attributes.clipPath = addDefinition('clipPath', {}, [shape]);
      // Without it, react-native-svg on Android clips by the even-odd rule.
      attributes.clipRule = 'nonzero';
    }
    if (blur) {
      const effect = createElement('feGaussianBlur', { stdDeviation: blur }, []);
      attributes.filter = addDefinition('filter', FILTER_REGION, [effect]);
    }
    return createElement('g', attributes, convertDrawing(children));
  }

  function convertDrawing(content: Drawing): T[] {
    return listNodes(content).map((node) =>
      'path' in node ? convertPath(node) : convertGroup(node),
    );
  }

  const lineStyle = { strokeLinejoin: 'round', strokeLinecap: 'round' };
  const body = createElement('g', lineStyle, convertDrawing(drawing));
  return [createElement('defs', {}, definitions), body];
}
