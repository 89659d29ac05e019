import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';

import type { ViewBox } from '@tokkun/art';
import escape from 'lodash/escape';
import sharp from 'sharp';

import type { Artwork } from '../artworks';
import { rasterizeDrawing } from '../rasterize';

export interface Sheet {
  /** The output path, without the extension. */
  name: string;
  viewBox: ViewBox;
  columnCount: number;
  cells: Artwork[];
}

const SHEET_WIDTH = 1600;
const BACKGROUND = '#2A2238';
/** The smallest size at which the app shows a drawing; each cell has a copy at that size. */
const THUMBNAIL_SIZE = 48;

function createLabel(text: string, width: number): Buffer {
  return Buffer.from(
    `<svg width="${width}" height="${THUMBNAIL_SIZE}"><text x="4" y="29" font-family="sans-serif" font-size="14" fill="#F5F7FA">${escape(text)}</text></svg>`,
  );
}

export async function writeSheet(sheet: Sheet, outputFile: string): Promise<void> {
  const { viewBox, columnCount, cells } = sheet;
  const cellWidth = Math.floor(SHEET_WIDTH / columnCount);
  const imageHeight = Math.round((cellWidth * viewBox[3]) / viewBox[2]);
  const cellHeight = imageHeight + THUMBNAIL_SIZE;

  const layers: sharp.OverlayOptions[] = [];
  for (const [index, { name, draw }] of cells.entries()) {
    const left = (index % columnCount) * cellWidth;
    const top = Math.floor(index / columnCount) * cellHeight;
    const image = await rasterizeDrawing(draw(), viewBox, cellWidth).png().toBuffer();
    const thumbnail = await sharp(image)
      .resize(THUMBNAIL_SIZE, THUMBNAIL_SIZE, { fit: 'inside' })
      .toBuffer();
    const label = createLabel(name, cellWidth - THUMBNAIL_SIZE);
    layers.push(
      { input: image, left, top },
      { input: thumbnail, left, top: top + imageHeight },
      { input: label, left: left + THUMBNAIL_SIZE, top: top + imageHeight },
    );
  }

  const height = Math.ceil(cells.length / columnCount) * cellHeight;
  mkdirSync(dirname(outputFile), { recursive: true });
  await sharp({ create: { width: SHEET_WIDTH, height, channels: 3, background: BACKGROUND } })
    .composite(layers)
    .toFile(outputFile);
}
