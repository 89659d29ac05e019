// Usage: npm run art:render [-- prefix ...], where a prefix is like riftfall/bosses/last-train
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

import { ART_KINDS, CANVASES, listArtworks, listWorldIds, THEMES_DIRECTORY } from './artworks';
import { rasterizeDrawing } from './rasterize';
import { selectByPrefix } from './selectByPrefix';
import { writeImageIndex, writeWorldIndex } from './writeImageIndex';

const WEBP_OPTIONS = { quality: 70, alphaQuality: 60, smartSubsample: true };

async function renderImages(prefixes: string[]): Promise<void> {
  const images = listWorldIds().flatMap((worldId) =>
    ART_KINDS.flatMap((kind) =>
      listArtworks(worldId, kind).map(({ name, draw }) => ({
        name: `${worldId}/${kind}/${name}`,
        worldId,
        kind,
        draw,
      })),
    ),
  );
  const selectedImages = selectByPrefix(images, prefixes);
  for (const { name, worldId, kind, draw } of selectedImages) {
    const { viewBox, width } = CANVASES[kind];
    mkdirSync(join(THEMES_DIRECTORY, worldId, kind), { recursive: true });
    const { size } = await rasterizeDrawing(draw(), viewBox, width)
      .webp(WEBP_OPTIONS)
      .toFile(join(THEMES_DIRECTORY, `${name}.webp`));
    console.log(`${name}.webp: ${Math.round(size / 1000)} kB`);
  }
  for (const worldId of new Set(selectedImages.map((image) => image.worldId))) {
    await writeImageIndex(worldId);
  }
  await writeWorldIndex();
}

void renderImages(process.argv.slice(2));
