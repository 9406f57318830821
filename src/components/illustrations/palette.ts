import { ACCENT } from '@/theme/colors';

/** Illustrations use the same colours in light and dark. */
export const PALETTE = {
  white: '#FFFFFF',
  shell: '#EAF1F7',
  shellShade: '#CFDAE4',
  shellEdge: '#B4C3D1',
  steel: '#8799AB',
  slateLight: '#55677A',
  slate: '#3C4B5A',
  slateDark: '#26313C',
  ink: '#161E26',
  waterLight: ACCENT.gloss,
  water: ACCENT.fill,
  waterDeep: '#38ACEB',
  milk: '#E3F1F7',
  milkDeep: '#9DC3D4',
  murk: '#BFE3B4',
  murkDeep: '#5FAE8F',
  chalk: '#FFF6DF',
  chalkShade: '#CDB98C',
  rust: '#C9702F',
  rustDark: '#96491B',
  grime: '#A58B4C',
  grimeDark: '#75602D',
  red: '#F2614E',
  orange: '#F58B3C',
  amber: '#FBBF24',
  amberDark: '#D99A0B',
  lime: '#86B93A',
  green: '#22AD6E',
  teal: '#17A9AE',
  blue: '#2F80E4',
  indigo: '#5B63DE',
  violet: '#9A68DD',
  pink: '#E866A4',
} as const;

export const GROUND_COLORS = { light: '#2B6C9324', dark: '#74D4FF17' } as const;

/** Each gradient is a list of evenly spaced colours. */
export const GRADIENTS = {
  staves: {
    direction: 'horizontal',
    colors: [PALETTE.slateDark, PALETTE.slate, PALETTE.slate, PALETTE.slateDark],
  },
  shell: {
    direction: 'horizontal',
    colors: [PALETTE.shell, PALETTE.white, PALETTE.shell, PALETTE.shellShade],
  },
  water: { direction: 'vertical', colors: [PALETTE.waterLight, PALETTE.water, PALETTE.waterDeep] },
  cloudyWater: { direction: 'vertical', colors: [PALETTE.milk, PALETTE.milkDeep] },
  staleWater: { direction: 'vertical', colors: [PALETTE.murk, PALETTE.murkDeep] },
} as const;
