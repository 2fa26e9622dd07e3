import type Ionicons from '@expo/vector-icons/Ionicons';
import { Platform, type TextStyle } from 'react-native';

import type { FONT_FILES } from './fonts';

export type IconName = keyof typeof Ionicons.glyphMap;

/** `ink` is for text, icons and chart marks; `wash` goes behind them; `base` only decorates. */
interface Hue {
  base: string;
  ink: string;
  wash: string;
}

/** Base, light ink, light wash, dark ink, dark wash. */
const HUES = {
  action: ['#146C38', '#146C38', '#DDF5E4', '#7AD69B', '#1B3A27'],
  done: ['#1FA750', '#177A3B', '#EAF8EE', '#5FD489', '#173524'],
  water: ['#2D9CDB', '#1E6B93', '#EAF6FD', '#72C2F0', '#15303F'],
  sleep: ['#5B6CFF', '#4555DB', '#EEF2FF', '#A5AFFF', '#252A4D'],
  energy: ['#F4A62A', '#955F08', '#FFF4DD', '#F6BC5E', '#3A2D12'],
  mood: ['#FF7A59', '#B93C1B', '#FFE8E1', '#FF9F87', '#40241C'],
  plum: ['#A35BD6', '#8038B3', '#F6ECFD', '#D3A6F5', '#342244'],
  teal: ['#17A5A0', '#0B6F6B', '#E1F6F4', '#63D6CF', '#123634'],
  rose: ['#E0569A', '#B02868', '#FDE9F3', '#F79BC6', '#40202F'],
  cocoa: ['#A9744F', '#7D4E2D', '#F6ECE3', '#DDB08E', '#37291E'],
  slate: ['#6B7F99', '#4A5D77', '#ECF0F6', '#AFC0D8', '#252F3C'],
  caution: ['#B96B00', '#9E5B00', '#FFF3E3', '#F0B060', '#3A2A14'],
  error: ['#E45858', '#BE2F2F', '#FDE7E7', '#F59494', '#402020'],
} as const;

export type HueName = keyof typeof HUES;

const huesFor = (dark: boolean) =>
  Object.fromEntries(
    Object.entries(HUES).map(([name, [base, lightInk, lightWash, darkInk, darkWash]]) => [
      name,
      { base, ink: dark ? darkInk : lightInk, wash: dark ? darkWash : lightWash },
    ]),
  ) as Record<HueName, Hue>;

const light = {
  dark: false,
  page: '#F7FAF7',
  panel: '#FFFFFF',
  inset: '#EEF7F0',
  hairline: '#DDE9DF',
  outline: '#7C8A82',
  scrim: 'rgba(21, 32, 24, 0.3)',
  /** `onInk` goes on a surface filled with a hue's ink. `quiet` stays off washes. */
  text: { main: '#152018', supporting: '#5F6F63', quiet: '#647269', onInk: '#FFFFFF' },
  hues: huesFor(false),
  depth: {
    resting: '0 10px 22px rgba(21, 32, 24, 0.05)',
    raised: '0 14px 26px rgba(21, 32, 24, 0.07)',
  },
};

export type Theme = typeof light;

const dark: Theme = {
  dark: true,
  page: '#0E1611',
  panel: '#17231B',
  inset: '#1F2E24',
  hairline: '#2C3D31',
  outline: '#708476',
  scrim: 'rgba(0, 0, 0, 0.6)',
  text: { main: '#EAF3EC', supporting: '#B0C0B4', quiet: '#93A498', onInk: '#0E1611' },
  hues: huesFor(true),
  depth: { resting: '0 0 0 1px #2C3D31', raised: '0 0 0 1px #2C3D31' },
};

export const THEMES = { light, dark };

/** A text colour or a hue's ink. */
export type Tone = keyof Theme['text'] | HueName;

export const colorOf = (theme: Theme, tone: Tone): string =>
  tone in HUES ? theme.hues[tone as HueName].ink : theme.text[tone as keyof Theme['text']];

const family = (name: keyof typeof FONT_FILES) =>
  Platform.OS === 'web' ? `${name}, system-ui, sans-serif` : name;

export const FONT = {
  medium: family('NunitoSans_500Medium'),
  semibold: family('NunitoSans_600SemiBold'),
  bold: family('NunitoSans_700Bold'),
  heavy: family('NunitoSans_800ExtraBold'),
};

const type = (
  fontSize: number,
  lineHeight: number,
  fontFamily: string,
  letterSpacing = 0,
): TextStyle => ({
  fontSize,
  lineHeight,
  fontFamily,
  letterSpacing,
  fontVariant: ['tabular-nums'],
});

export const TYPE = {
  figure: type(44, 48, FONT.heavy, -1.2),
  page: type(32, 36, FONT.heavy, -0.8),
  hero: type(26, 30, FONT.heavy, -0.4),
  title: type(22, 28, FONT.heavy, -0.3),
  heading: type(20, 26, FONT.bold),
  value: type(20, 26, FONT.heavy),
  strong: type(16, 22, FONT.bold),
  body: type(16, 22, FONT.medium),
  label: type(14, 19, FONT.bold),
  note: type(14, 19, FONT.medium),
  small: type(12, 16, FONT.semibold),
  kicker: { ...type(12, 16, FONT.heavy, 0.7), textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;

export const SPACE = { xxs: 4, xs: 8, sm: 12, md: 16, gutter: 20, lg: 24, xl: 32 };

export const RADIUS = { tile: 12, pill: 14, inset: 18, card: 20, hero: 32, round: 999 };

export const SIZE = { touch: 44, control: 56, tabBar: 78, column: 520 };

export const MOTION = { pressedScale: 0.98, fillMs: 320 };
