import { useIsDark } from '../contexts/display/ColorSchemeProvider';

const light = {
  ground: '#F2F4F1',
  surface: '#FFFFFF',
  sunken: '#E4E8E3',
  line: '#D9DFD9',
  outline: '#7C8A81',
  text: '#111D17',
  muted: '#526058',
  accent: '#0A7239',
  accentSoft: '#DDF0E3',
  accentDeep: '#B4DFC3',
  onAccent: '#FFFFFF',
  danger: '#B0231B',
  dangerSoft: '#FBE7E5',
  warning: '#6E4400',
  warningSoft: '#FCEFD0',
  turf: '#0B5A30',
  turfLine: '#3F8260',
  onTurf: '#FFFFFF',
  onTurfMuted: '#C8E6D3',
  scrim: 'rgba(6, 14, 10, 0.55)',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  ...light,
  ground: '#0D1310',
  surface: '#18211C',
  sunken: '#222D27',
  line: '#2B3831',
  outline: '#718178',
  text: '#EEF3EF',
  muted: '#A2B2A8',
  accent: '#5BD68D',
  accentSoft: '#153523',
  accentDeep: '#1F5637',
  onAccent: '#062110',
  danger: '#FF9D94',
  dangerSoft: '#3D1B18',
  warning: '#F4CB72',
  warningSoft: '#382C10',
  turf: '#114428',
  turfLine: '#33694A',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

/** What tells centres apart. Each carries white text, in light and dark. */
export const KITS = ['#0B5A30', '#0D5560', '#1F3F7A', '#4A3473', '#7A2438', '#7A4310', '#33413A'];

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24 };
export const RADIUS = 10;
export const TARGET = 44;
export const MAX_WIDTH = 640;
export const DISPLAY_FONT = 'BarlowCondensed';

/** Keeps content to a readable column in a wide browser window. */
export const column = { width: '100%', maxWidth: MAX_WIDTH, alignSelf: 'center' } as const;

export const useColors = () => (useIsDark() ? dark : light);
