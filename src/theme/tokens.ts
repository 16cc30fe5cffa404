import type { TextStyle } from 'react-native';

const HERO_COLORS = {
  heroFrom: '#28502E',
  heroInk: '#FFFFFF',
  heroMuted: '#DCE7D2',
  heroAccent: '#B9CFA6',
  heroAmber: '#F0DBB4',
  frost: 'rgba(244, 241, 232, 0.12)',
};

const LIGHT_PALETTE = {
  ...HERO_COLORS,
  heroTo: '#152A18',
  page: '#EFF6E0',
  card: '#F7FAEF',
  inset: '#E9F0DA',
  hairline: '#DCE3D1',
  /** Outlines of fields and controls, which need a contrast of 3. */
  outline: '#74836C',
  ink: '#1C2A1E',
  muted: '#556454',
  /** Where you are. */
  brand: '#28502E',
  onBrand: '#FFFFFF',
  /** What you do or have done. */
  action: '#47682C',
  onAction: '#FFFFFF',
  tint: '#DCE7D2',
  /** Whatever should stand out. Red never judges a person's state. */
  amber: '#7A5A24',
  amberFill: '#C9A876',
  onAmber: '#16241A',
  error: '#A63D36',
  onError: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.4)',
  overlayOutline: '#DCE3D1',
};

export type Palette = typeof LIGHT_PALETTE;
export type ColorName = keyof Palette;

const DARK_PALETTE: Palette = {
  ...HERO_COLORS,
  heroTo: '#011A0F',
  page: '#011627',
  card: '#0F1B17',
  inset: '#152520',
  hairline: '#22322C',
  outline: '#6E8576',
  ink: '#EFF6E0',
  muted: '#9BB09C',
  brand: '#AEC3B0',
  onBrand: '#16241A',
  action: '#8FAE7A',
  onAction: '#12200F',
  tint: '#25352A',
  amber: '#C9A876',
  amberFill: '#C9A876',
  onAmber: '#16241A',
  error: '#E08079',
  onError: '#16241A',
  scrim: 'rgba(0, 0, 0, 0.6)',
  overlayOutline: '#6E8576',
};

export const PALETTES = { light: LIGHT_PALETTE, dark: DARK_PALETTE };

export const RADII = { card: 22, control: 14, segment: 10, pill: 999 };
export const GUTTER = 16;
export const MIN_TOUCH_SIZE = 44;
export const CONTENT_MAX_WIDTH = 640;
export const WIDE_CONTENT_MAX_WIDTH = 1120;
export const WIDE_WINDOW_MIN_WIDTH = 900;

/** Each weight is its own font file, so no style sets `fontWeight`. */
export const TEXT_VARIANTS = {
  display: { fontFamily: 'SpaceGrotesk_700Bold', fontSize: 40, lineHeight: 46 },
  title: { fontFamily: 'SpaceGrotesk_700Bold', fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: 'Inter_700Bold', fontSize: 18, lineHeight: 24 },
  bold: { fontFamily: 'Inter_700Bold', fontSize: 16, lineHeight: 22 },
  amount: { fontFamily: 'Inter_700Bold', fontSize: 16, lineHeight: 22, fontVariant: ['tabular-nums'] },
  strong: { fontFamily: 'Inter_600SemiBold', fontSize: 16, lineHeight: 22 },
  body: { fontFamily: 'Inter_400Regular', fontSize: 16, lineHeight: 22 },
  label: { fontFamily: 'Inter_600SemiBold', fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: 'Inter_400Regular', fontSize: 13, lineHeight: 18 },
  tiny: { fontFamily: 'Inter_600SemiBold', fontSize: 11, lineHeight: 14 },
  eyebrow: {
    fontFamily: 'Inter_700Bold',
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;
