/** The same in both themes, like the icon. */
export const brand = {
  ground: '#1C2A78',
  raised: '#39468A',
  text: '#FFFFFF',
  secondary: '#C9D1F5',
  accent: '#FFCB2E',
  onAccent: '#161C2E',
  accentRaised: '#E6B72E',
  /** Text on navy or black. */
  warning: '#FFA79E',
  /** A ground for white text. */
  late: '#B3241A',
};

const light = {
  page: '#FFFFFF',
  card: '#FFFFFF',
  fill: '#F2F4F9',
  divider: '#DDE1EC',
  outline: '#7B849B',
  scrim: '#0F132299',
  text: '#161C2E',
  secondary: '#565F76',
  action: '#1C2A78',
  onAction: '#FFFFFF',
  actionTint: '#ECEFFF',
  caution: '#7A5A00',
  cautionTint: '#FFF6D9',
  danger: '#B3241A',
  dangerTint: '#FFF0EE',
  traffic: { green: '#1F9D61', amber: '#D47F00', red: '#C4281C', unknown: '#868EA2' },
};

export type Palette = typeof light;

const dark: Palette = {
  page: '#0F1322',
  card: '#191F33',
  fill: '#232A40',
  divider: '#39425E',
  outline: '#8791AD',
  scrim: '#000000B3',
  text: '#F3F5FC',
  secondary: '#B6BED4',
  action: '#AEBBFF',
  onAction: '#141C4F',
  actionTint: '#28325C',
  caution: '#F7D774',
  cautionTint: '#372E14',
  danger: '#FFA79E',
  dangerTint: '#42272B',
  traffic: { green: '#4CD08D', amber: '#FFA733', red: '#FF6B5E', unknown: '#868EA2' },
};

export const palettes = { light, dark };

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const corner = { banner: 12, control: 16, sheet: 24, round: 999 };

export const TOUCH_SIZE = 48;
export const FIGURE_FONT = 'Rubik-SemiBold';
export const FLOATING_SHADOW = '0 2px 12px #0F132226';

/** The traffic bar says it twice, by colour and by height, so that it reads in greyscale. */
export const BAR_HEIGHTS = { green: 8, amber: 13, red: 18, unknown: 4 };
