export type Tone = 'accent' | 'green' | 'amber' | 'red' | 'neutral';

interface ToneColors {
  text: string;
  /** Dots, borders and bars. */
  mark: string;
  tint: string;
}

export interface Theme {
  isDark: boolean;
  background: string;
  card: string;
  raised: string;
  track: string;
  border: string;
  strongBorder: string;
  text: string;
  secondaryText: string;
  scrim: string;
  shadow: string;
  tones: Record<Tone, ToneColors>;
}

/** The accent surface looks the same in light and dark. */
export const ACCENT = {
  fill: '#74D4FF',
  gloss: '#C4ECFF',
  text: '#080C10',
  secondaryText: '#1F3F50',
  wash: '#080C1014',
  highlight: '#FFFFFF',
} as const;

const TINT_OPACITY = 0.14;

/** Appends an alpha channel to a #RRGGBB colour. */
export function applyOpacity(color: string, opacity: number): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

function createTone(text: string, mark = text): ToneColors {
  return { text, mark, tint: applyOpacity(mark, TINT_OPACITY) };
}

export const DARK_THEME: Theme = {
  isDark: true,
  background: '#080C10',
  card: '#12181E',
  raised: '#1B232B',
  track: '#27313B',
  border: '#FFFFFF12',
  strongBorder: '#FFFFFF33',
  text: '#F3F6F8',
  secondaryText: '#9AA7B3',
  scrim: '#000000B3',
  shadow: '#00000080',
  tones: {
    accent: createTone(ACCENT.fill),
    green: createTone('#5BE49B'),
    amber: createTone('#FBBF24'),
    red: createTone('#FF7A68'),
    neutral: createTone('#9AA7B3'),
  },
};

export const LIGHT_THEME: Theme = {
  isDark: false,
  background: '#F2F5F8',
  card: '#FFFFFF',
  raised: '#EEF2F6',
  track: '#DDE4EB',
  border: '#080C100F',
  strongBorder: '#080C1033',
  text: '#080C10',
  secondaryText: '#556270',
  scrim: '#080C1073',
  shadow: '#080C1029',
  tones: {
    accent: { ...createTone('#0A66A3'), tint: applyOpacity('#2BA3E0', TINT_OPACITY) },
    green: createTone('#08703F', '#12995A'),
    amber: createTone('#855600', '#C77F00'),
    red: createTone('#B92C18', '#E0442F'),
    neutral: { ...createTone('#556270'), tint: applyOpacity('#8794A1', TINT_OPACITY) },
  },
};
