import { ART_KINDS, CANVASES, listArtworks, listWorldIds, type ArtKind } from '../artworks';
import type { Sheet } from './writeSheet';

const COLUMN_COUNTS: Record<ArtKind, number> = { bosses: 4, backdrops: 6, cast: 5 };

export function listWorldSheets(): Sheet[] {
  const sheets = listWorldIds().flatMap((worldId) =>
    ART_KINDS.map((kind) => ({
      name: `${worldId}/${kind}`,
      viewBox: CANVASES[kind].viewBox,
      columnCount: COLUMN_COUNTS[kind],
      cells: listArtworks(worldId, kind),
    })),
  );
  return sheets.filter(({ cells }) => cells.length > 0);
}
