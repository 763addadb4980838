const light = {
  page: '#FFFFFF',
  grouped: '#F8FAFC',
  card: '#FFFFFF',
  quiet: '#F3F4F6',
  text: '#1A202C',
  muted: '#616E83',
  mutedTint: '#F3F4F6',
  hairline: '#E5E7EB',
  outline: '#848DA0',
  accent: '#26717B',
  accentTint: '#E9F6F8',
  accentFill: '#2B808B',
  accentFillEnd: '#26717B',
  onFill: '#FFFFFF',
  danger: '#B91C1C',
  dangerTint: '#FEECEC',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  warningFill: '#F5B02E',
  onWarningFill: '#1A202C',
  success: '#166534',
  successTint: '#DCFCE7',
  info: '#0B55D0',
  infoTint: '#E3EEFE',
  scrim: '#00000066',
};

const dark: typeof light = {
  page: '#0D0D0D',
  grouped: '#0D0D0D',
  card: '#191919',
  quiet: '#252525',
  text: '#FAFAFA',
  muted: '#A6A6A6',
  mutedTint: '#252525',
  hairline: '#2C2C2C',
  outline: '#707070',
  accent: '#5BC2D0',
  accentTint: '#172D30',
  accentFill: '#46B7C6',
  accentFillEnd: '#3D97C5',
  onFill: '#0D0D0D',
  danger: '#F78C8C',
  dangerTint: '#331818',
  warning: '#F5BD55',
  warningTint: '#30250F',
  warningFill: '#F5BD55',
  onWarningFill: '#0D0D0D',
  success: '#5BD6A4',
  successTint: '#112B21',
  info: '#8AB8FF',
  infoTint: '#15233B',
  scrim: '#000000B3',
};

export const themes = {
  light: {
    dark: false,
    colors: light,
    shadows: {
      card: '0 1px 3px #0F172A0D',
      raised: '0 4px 20px #0F172A26',
      accent: '0 6px 16px #2B808B40',
    },
  },
  dark: {
    dark: true,
    colors: dark,
    shadows: {
      card: '0 0 0 #00000000',
      raised: '0 0 16px #46B7C61F',
      accent: '0 0 18px #46B7C659',
    },
  },
};

export type Theme = typeof themes.light;

/** A meaning with a text colour of that name and a `…Tint` to put behind it. */
export type Tone =
  'accent' | 'muted' | 'success' | 'warning' | 'danger' | 'info';

/** Any colour that text or an icon can have. */
export type Ink = Tone | 'text' | 'onFill' | 'onWarningFill';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radius = { badge: 6, row: 10, card: 12, button: 16, sheet: 24 };
export const TOUCH_SIZE = 44;
export const MAX_PAGE_WIDTH = 720;

export const type = {
  figure: { fontSize: 32, lineHeight: 38, fontWeight: '700' },
  title: {
    fontSize: 22,
    lineHeight: 28,
    fontWeight: '600',
    letterSpacing: -0.4,
  },
  heading: {
    fontSize: 17,
    lineHeight: 22,
    fontWeight: '600',
    letterSpacing: -0.2,
  },
  rowTitle: { fontSize: 16, lineHeight: 21, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 22 },
  strong: { fontSize: 15, lineHeight: 22, fontWeight: '600' },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  supporting: { fontSize: 13, lineHeight: 18 },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
  section: {
    fontSize: 11,
    lineHeight: 15,
    fontWeight: '600',
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
} as const;
