import type { TagColor } from '@contracts/records';
import type { TextStyle } from 'react-native';

const darkColors = {
  background: '#1a1a1a',
  surface: '#272727',
  control: '#353535',
  /** A surface that floats over others, e.g. a toast. */
  raised: '#353535',
  border: '#383838',
  text: '#ffffff',
  secondaryText: '#a8a8a8',
  accent: '#2fcb6b',
  onAccent: '#06210f',
  /** Accent text on the accent's tint. */
  onAccentTint: '#3fd97a',
  /** The highlight behind selected text. */
  selection: '#2fcb6b59',
  warning: '#f5a524',
  danger: '#ff6b6b',
  onDanger: '#2b0505',
  /** A quiet fill behind text in the danger color. */
  dangerTint: '#43292a',
  favorite: '#ff5c7a',
  star: '#f5a524',
  badge: '#f5a524',
  onBadge: '#2a1a00',
  switchThumb: '#ffffff',
  switchTrack: '#5a5a5a',
  /** The radial gradient behind a model. */
  stageCenter: '#3b3b3e',
  stageEdge: '#2b2b2d',
  /** A translucent fill for controls that float over a model. */
  floatingControl: '#1a1a1ad9',
  scrim: '#000000a6',
  shadow: '#00000066',
};

export type ColorName = keyof typeof darkColors;
export type Palette = Record<ColorName, string> & { scheme: 'dark' | 'light' };

export const DARK_PALETTE: Palette = { scheme: 'dark', ...darkColors };

export const LIGHT_PALETTE: Palette = {
  scheme: 'light',
  background: '#f4f4f5',
  surface: '#ffffff',
  control: '#e9e9ec',
  raised: '#ffffff',
  border: '#e0e0e4',
  text: '#09090b',
  secondaryText: '#55555e',
  accent: '#087a36',
  onAccent: '#ffffff',
  onAccentTint: '#06692e',
  selection: '#087a3640',
  warning: '#a35a00',
  danger: '#c62828',
  onDanger: '#ffffff',
  dangerTint: '#fbe9e9',
  favorite: '#e5305a',
  star: '#e08a00',
  badge: '#f5a524',
  onBadge: '#2a1a00',
  switchThumb: '#ffffff',
  switchTrack: '#b4b4bc',
  stageCenter: '#f6f6f8',
  stageEdge: '#e4e4e9',
  floatingControl: '#ffffffe6',
  scrim: '#00000073',
  shadow: '#0000002e',
};

export const TAG_SWATCHES: Record<TagColor, string> = {
  red: '#ef4444',
  orange: '#f97316',
  amber: '#f5b40b',
  lime: '#84cc16',
  green: '#22b55e',
  teal: '#14b8a6',
  cyan: '#06b6d4',
  blue: '#3b82f6',
  indigo: '#6366f1',
  purple: '#a855f7',
  pink: '#ec4899',
  gray: '#8b8b94',
};

export const SPACE = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
} as const;

export const RADIUS = { sm: 8, md: 12, lg: 16, pill: 999 } as const;

export const SIZE = {
  touchTarget: 44,
  button: 48,
  header: 52,
  /** The widest that a form, a list or a sheet grows on a tablet. */
  readableWidth: 640,
} as const;

export const OPACITY = { pressed: 0.6, disabled: 0.4 } as const;

/** Text follows the system's size setting up to this factor. */
export const MAX_FONT_SCALE = 2;

export const TEXT_STYLES = {
  display: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  headline: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  bodyStrong: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  micro: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof TEXT_STYLES;

/** Returns a translucent fill for content drawn in `hexColor` (#rrggbb). */
export function getTint(hexColor: string): string {
  return `${hexColor}1f`;
}

/** Returns a palette color's tint in both themes; the light theme's darker colors give muddy tints. */
export function getPaletteTint(colorName: ColorName): string {
  return getTint(darkColors[colorName]);
}
