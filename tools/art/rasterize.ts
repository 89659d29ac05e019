import { createSvgElements, type Drawing, type ElementFactory, type ViewBox } from '@tokkun/art';
import kebabCase from 'lodash/kebabCase';
import sharp from 'sharp';

/** The attributes that SVG itself spells in camel case. */
const CAMEL_CASE_ATTRIBUTES = /^(stdDeviation|filterUnits|[xy][12])$/;

const createMarkup: ElementFactory<string> = (tag, attributes, children) => {
  const pairs = Object.entries(attributes)
    .filter(([, value]) => value !== undefined)
    .map(
      ([name, value]) => ` ${CAMEL_CASE_ATTRIBUTES.test(name) ? name : kebabCase(name)}="${value}"`,
    );
  return `<${tag}${pairs.join('')}>${children.join('')}</${tag}>`;
};

/** `width` is in pixels, and the height follows from `viewBox`. */
export function rasterizeDrawing(drawing: Drawing, viewBox: ViewBox, width: number): sharp.Sharp {
  const height = Math.round((width * viewBox[3]) / viewBox[2]);
  const body = createSvgElements(drawing, createMarkup, 'art').join('');
  if (body.includes('NaN')) throw new Error('drawing has a NaN coordinate');
  return sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="${viewBox.join(' ')}" color-interpolation-filters="sRGB">${body}</svg>`,
    ),
  );
}
