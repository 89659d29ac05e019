export interface Swatch {
  label: string;
  color: string;
}

export const SKIN_TONES = {
  porcelain: { label: 'Porcelain', color: '#FFE9DC' },
  fair: { label: 'Fair', color: '#FCDABF' },
  golden: { label: 'Golden', color: '#F1C598' },
  olive: { label: 'Olive', color: '#DBAB7C' },
  tan: { label: 'Tan', color: '#C88E60' },
  bronze: { label: 'Bronze', color: '#AC714A' },
  brown: { label: 'Brown', color: '#8C573A' },
  deep: { label: 'Deep brown', color: '#70452F' },
} satisfies Record<string, Swatch>;

export const HAIR_COLORS = {
  black: { label: 'Black', color: '#332F45' },
  'dark-brown': { label: 'Dark brown', color: '#553730' },
  chestnut: { label: 'Chestnut', color: '#935836' },
  ginger: { label: 'Ginger', color: '#EA7F3A' },
  blond: { label: 'Blond', color: '#F5CF6E' },
  silver: { label: 'Silver', color: '#E2E1F0' },
  crimson: { label: 'Crimson', color: '#D23B48' },
  pink: { label: 'Pink', color: '#F592B6' },
  violet: { label: 'Violet', color: '#7D55C7' },
  navy: { label: 'Navy', color: '#3A4890' },
  sky: { label: 'Sky blue', color: '#74BDF0' },
  teal: { label: 'Teal', color: '#2FA593' },
} satisfies Record<string, Swatch>;

export const EYE_COLORS = {
  brown: { label: 'Brown', color: '#A5632F' },
  amber: { label: 'Amber', color: '#F5AE2E' },
  green: { label: 'Green', color: '#55C25E' },
  teal: { label: 'Teal', color: '#2FCFC4' },
  blue: { label: 'Blue', color: '#3FA2F5' },
  violet: { label: 'Violet', color: '#A56CF2' },
  red: { label: 'Red', color: '#EE4455' },
  grey: { label: 'Grey', color: '#939DB2' },
} satisfies Record<string, Swatch>;
