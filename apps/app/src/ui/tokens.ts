import type { TextStyle } from 'react-native';

const light = {
  canvas: '#EEF2F3',
  surface: '#FFFFFF',
  sunken: '#F4F7F7',
  raised: '#FFFFFF',
  border: '#DDE4E6',
  borderStrong: '#82939A',
  hover: 'rgba(16, 50, 60, 0.05)',
  pressed: 'rgba(16, 50, 60, 0.1)',
  scrim: 'rgba(8, 24, 29, 0.45)',
  text: '#10232A',
  muted: '#51646B',
  accent: '#00687A',
  accentHover: '#005564',
  accentSoft: '#DCEFF2',
  onAccent: '#FFFFFF',
  success: '#1A6E3A',
  successSoft: '#E0F3E5',
  warning: '#835000',
  warningSoft: '#FDF0D5',
  danger: '#B3261E',
  dangerSoft: '#FCE9E7',
  inverse: '#10232A',
  onInverse: '#F2F7F8',
  chatGround: '#EBEFEC',
  bubbleIn: '#FFFFFF',
  bubbleOut: '#CFEDEE',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  canvas: '#0A1215',
  surface: '#111B1F',
  sunken: '#0D161A',
  raised: '#1A272C',
  border: '#26363C',
  borderStrong: '#62777F',
  hover: 'rgba(200, 235, 245, 0.06)',
  pressed: 'rgba(200, 235, 245, 0.11)',
  scrim: 'rgba(0, 0, 0, 0.6)',
  text: '#E6EEF0',
  muted: '#9FB2B8',
  accent: '#5CC8D6',
  accentHover: '#82D8E3',
  accentSoft: '#12353C',
  onAccent: '#04252B',
  success: '#6FD08F',
  successSoft: '#14301F',
  warning: '#F0BC62',
  warningSoft: '#362910',
  danger: '#FF958C',
  dangerSoft: '#3D1B19',
  inverse: '#E6EEF0',
  onInverse: '#10232A',
  chatGround: '#0B1417',
  bubbleIn: '#1D2B31',
  bubbleOut: '#0F4049',
};

export const palettes = { light, dark };
export type Scheme = keyof typeof palettes;

/** Grounds that tell people apart. Each carries the scheme's `text` colour. */
export const avatarGrounds: Record<Scheme, readonly string[]> = {
  light: ['#D3E9EC', '#DDE9D2', '#F3E3C7', '#F4DBD5', '#E4DDF0', '#D7E2F4'],
  dark: ['#1C444C', '#31452A', '#4D3D1D', '#52322D', '#3E3656', '#293D5A'],
};

export const shadows = {
  light: {
    card: '0 1px 2px rgba(16, 35, 42, 0.06)',
    overlay: '0 12px 32px rgba(16, 35, 42, 0.18)',
  },
  dark: { card: '0 1px 2px rgba(0, 0, 0, 0.3)', overlay: '0 12px 32px rgba(0, 0, 0, 0.6)' },
};

export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { tail: 3, sm: 6, md: 8, lg: 14, full: 999 } as const;

/** The product's mark: round on three corners, with a speech bubble's tail on the fourth. */
export function speechCorners(round: number): {
  borderRadius: number;
  borderBottomLeftRadius: number;
} {
  return { borderRadius: round, borderBottomLeftRadius: radius.tail };
}

const face = (fontSize: number, lineHeight: number, fontWeight: TextStyle['fontWeight']) => ({
  fontSize,
  lineHeight,
  fontWeight,
  letterSpacing: fontSize >= 20 ? fontSize * -0.02 : 0,
});

export const typeScales = {
  touch: {
    display: face(32, 38, '700'),
    title: face(22, 28, '700'),
    heading: face(17, 22, '600'),
    body: face(16, 22, '400'),
    strong: face(16, 22, '600'),
    label: face(14, 20, '500'),
    small: face(14, 20, '400'),
    caption: face(12, 16, '500'),
  },
  pointer: {
    display: face(36, 42, '700'),
    title: face(20, 26, '700'),
    heading: face(15, 20, '600'),
    body: face(14, 20, '400'),
    strong: face(14, 20, '600'),
    label: face(13, 18, '500'),
    small: face(13, 18, '400'),
    caption: face(12, 16, '500'),
  },
};
export type TextVariant = keyof typeof typeScales.touch;
