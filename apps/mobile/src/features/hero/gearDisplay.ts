import { PORTRAIT_VIEW_BOXES, type GearSlot, type ViewBox } from '@tokkun/art';
import type { GearRequirement } from '@tokkun/rules';

import type { Catalog } from '../../account/catalog';
import { formatCount } from '../../utils/format';

/** The square crop that shows each slot. */
export const GEAR_VIEW_BOXES: Record<GearSlot, ViewBox> = {
  head: [-190, -250, 400, 400],
  face: PORTRAIT_VIEW_BOXES.face,
  ear: [-90, -110, 270, 270],
  neck: [-170, -30, 350, 350],
  shoulder: [-110, -40, 400, 400],
  back: PORTRAIT_VIEW_BOXES.torso,
  companion: [-80, -100, 360, 360],
};

export function describeRequirement(requirement: GearRequirement, catalog: Catalog): string {
  if (requirement.source === 'story') return `Finish ${catalog.theme(requirement.worldId).name}`;
  return requirement.source === 'weeks'
    ? formatCount(requirement.count, 'full week')
    : formatCount(requirement.count, 'victory', 'victories');
}
