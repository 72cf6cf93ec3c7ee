const darkColors = {
  background: '#16120E',
  surface: '#221C16',
  surfaceRaised: '#30281F',
  border: '#382F26',
  /** The edge of a control that has no other visible boundary. */
  outline: '#8C7D6B',
  text: '#F8F1E6',
  textMuted: '#BBAD9A',
  /** A fill. Use `accentText` for text, and `accentGraphic` for stars and bars. */
  accent: '#FFB627',
  onAccent: '#211500',
  accentText: '#FFC24D',
  accentGraphic: '#FFB627',
  accentSoft: '#3B2C0E',
  danger: '#FF9485',
  onDanger: '#2B0803',
  success: '#84D9A4',
  film: '#FFA285',
  series: '#7FD0E0',
  book: '#C9B0FF',
  scrim: '#000000B3',
};

export type ColorName = keyof typeof darkColors;
export type Colors = Record<ColorName, string>;

const lightColors: Colors = {
  background: '#FFFCF6',
  surface: '#F7F0E3',
  surfaceRaised: '#EDE3D0',
  border: '#E6DBC7',
  outline: '#87785F',
  text: '#211A12',
  textMuted: '#655846',
  accent: '#FFB627',
  onAccent: '#211500',
  accentText: '#7F4F00',
  accentGraphic: '#B06E00',
  accentSoft: '#FFEBBD',
  danger: '#B0281A',
  onDanger: '#FFFFFF',
  success: '#17663A',
  film: '#A23C18',
  series: '#0B6274',
  book: '#6540B0',
  scrim: '#211A1299',
};

export const palettes = { dark: darkColors, light: lightColors };

/** Stickers and covers belong to the artwork, so they are the same in both themes. */
export const stickerColors = {
  accent: { fill: '#FFB627', foreground: '#211500' },
  neutral: { fill: '#F1E3C6', foreground: '#211A12' },
  success: { fill: '#9BE5B6', foreground: '#08291A' },
  info: { fill: '#9FE0EE', foreground: '#06262E' },
  danger: { fill: '#FFB3A8', foreground: '#2B0803' },
  muted: { fill: '#4A4035', foreground: '#F8F1E6' },
};

/** Keeps the status bar legible over a bright backdrop. */
export const STATUS_BAR_SHADE = ['#00000059', '#00000000'] as const;

export const COVER_INK = '#FFF8EC';

export const COVER_GRADIENTS = [
  ['#B23A1E', '#43120C'],
  ['#8F5A08', '#3A1F06'],
  ['#1D6F62', '#0A2A2B'],
  ['#245FA0', '#101E42'],
  ['#6B43A8', '#24143F'],
  ['#A8305F', '#3B0F2A'],
  ['#566B1E', '#1B260D'],
  ['#44586E', '#151C27'],
  ['#B04A12', '#451338'],
  ['#0F6F8A', '#211A4D'],
  ['#A3232F', '#2A0D14'],
] as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 };
export type SpacingName = keyof typeof spacing;

export const radii = { sm: 6, md: 10, lg: 18, xl: 28, pill: 999 };

export const sizes = {
  touchTarget: 44,
  header: 60,
  tabBar: 64,
  /** The horizontal padding of a screen. */
  gutter: spacing.lg,
  dialog: 420,
  sheet: 560,
  regularContent: 680,
  wideContent: 1040,
  posterThumbnail: 56,
  posterCard: 112,
};
