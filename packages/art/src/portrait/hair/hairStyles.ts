import type { HairStyle } from './hairTypes';
import { LONG_STYLES } from './longStyles';
import { SHORT_STYLES } from './shortStyles';
import { TEXTURED_STYLES } from './texturedStyles';
import { TIED_STYLES } from './tiedStyles';

/** The cloth takes the hair's color. The face opening winds against the outline, to cut a hole. */
const HEAD_SCARF: HairStyle = {
  label: 'Head scarf',
  size: { width: 204, top: -134 },
  coversNeck: true,
  back: [
    {
      kind: 'piece',
      shape: 'M90 20C126 60 140 110 186 140Q160 150 146 146Q156 172 176 190L60 190Z',
      shadow: 'M90 30Q116 110 146 146L150 190L60 190Z',
      lines: 'M108 76Q122 120 146 146',
    },
  ],
  front: [
    {
      kind: 'piece',
      color: '#F3EBE2',
      shape: 'M-84 -14C-84 -110 70 -110 74 -14C46 -52 -52 -58 -84 -14Z',
    },
    {
      kind: 'piece',
      shape:
        'M-96 -30C-96 -94 -54 -132 4 -132C66 -132 112 -92 112 -28C112 20 104 60 90 94Q104 108 100 124Q116 136 112 152C84 190 36 212 -4 216C-40 204 -70 182 -82 154Q-82 138 -68 128Q-74 112 -68 98C-88 66 -96 20 -96 -30ZM-18 -72C-52 -60 -76 -32 -77 10C-80 62 -52 94 -14 106C34 98 66 62 67 10C66 -34 30 -64 -18 -72Z',
      shadow:
        'M70 -108C104 -50 88 50 40 96Q0 122 -40 100Q-10 136 40 116Q70 102 82 84C70 126 20 150 -44 142C0 166 60 150 92 122C74 164 30 186 -20 186L-4 216C36 212 84 190 112 152Q116 136 100 124Q104 108 90 94C104 60 112 20 112 -28Q110 -80 70 -108Z',
      highlights:
        'M-84 -40C-78 -84 -48 -114 -6 -120M-56 -72Q-36 -96 -8 -100M-62 150Q-44 174 -20 182',
      lines:
        'M-18 -72C30 -92 80 -50 82 10M90 94C60 136 0 150 -50 138M100 124C74 166 26 186 -24 186M-68 98Q-50 118 -22 122M10 -108C60 -104 96 -60 96 -10',
      finish: 'graded',
    },
  ],
};

export const HAIR_STYLES = {
  ...SHORT_STYLES,
  ...LONG_STYLES,
  ...TIED_STYLES,
  ...TEXTURED_STYLES,
  'head-scarf': HEAD_SCARF,
} satisfies Record<string, HairStyle>;
