import { DefaultTheme, type Theme } from '@react-navigation/native';
import {
  Appearance,
  StyleSheet,
  type ImageStyle,
  type TextStyle,
  type ViewStyle,
} from 'react-native';
import { create } from 'zustand';

const light = {
  background: '#EDF1F2',
  surface: '#FFFFFF',
  raised: '#E0E8E9',
  text: '#26323A',
  muted: '#4A5A62',
  outline: '#6F8086',
  primary: '#2B6A66',
  onPrimary: '#FFFFFF',
  primaryContainer: '#CDE8E5',
  onPrimaryContainer: '#1B4A47',
  error: '#A3353F',
  onError: '#FFFFFF',
  floating: '#FFFFFF',
  inverse: '#26323A',
  onInverse: '#FFFFFF',
  inversePrimary: '#A5D6D3',
  pressed: '#26323A1A',
  scrim: '#0E131599',
};

export type Colors = typeof light;
export type ColorRole = keyof Colors;

const dark: Colors = {
  background: '#0E1315',
  surface: '#182023',
  raised: '#243034',
  text: '#EAF0F1',
  muted: '#A9B9BD',
  outline: '#6E8086',
  primary: '#8FBCBB',
  onPrimary: '#0F302F',
  primaryContainer: '#23423F',
  onPrimaryContainer: '#C4EAE7',
  error: '#F2A3A6',
  onError: '#42161A',
  floating: '#243034',
  inverse: '#EAF0F1',
  onInverse: '#182023',
  inversePrimary: '#2B6A66',
  pressed: '#EAF0F11F',
  scrim: '#000000B3',
};

export const CATEGORY_COLORS = [
  { name: 'red', hex: '#BF616A' },
  { name: 'orange', hex: '#C4704F' },
  { name: 'gold', hex: '#A9852F' },
  { name: 'green', hex: '#6A9150' },
  { name: 'teal', hex: '#3F9390' },
  { name: 'blue', hex: '#5E81AC' },
  { name: 'purple', hex: '#A06FA0' },
  { name: 'grey', hex: '#7B8794' },
] as const;

export const spacing = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 } as const;

export const radii = {
  chip: 12,
  button: 16,
  card: 20,
  sheet: 28,
  pill: 999,
} as const;

export const sizes = {
  target: 48,
  floatingButton: 56,
  tabBar: 76,
  column: 720,
  sheet: 560,
} as const;

/** In milliseconds. */
export const durations = { arrive: 180, leave: 120 } as const;

export const shadow = { boxShadow: '0 2px 8px #00000033' } as const;

export const typeScale = {
  display: { fontSize: 64, lineHeight: 76, fontWeight: '300' },
  title: { fontSize: 24, lineHeight: 32, fontWeight: '600' },
  heading: { fontSize: 20, lineHeight: 28, fontWeight: '600' },
  note: { fontSize: 18, lineHeight: 28 },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  detail: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 18 },
} as const satisfies Record<string, TextStyle>;

interface AppTheme {
  readonly dark: boolean;
  readonly colors: Colors;
  readonly navigation: Theme;
}

function themeOf(colors: Colors): AppTheme {
  return {
    dark: colors === dark,
    colors,
    navigation: {
      ...DefaultTheme,
      dark: colors === dark,
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.raised,
        notification: colors.error,
      },
    },
  };
}

export const themes = { light: themeOf(light), dark: themeOf(dark) };

const currentTheme = () =>
  Appearance.getColorScheme() === 'dark' ? themes.dark : themes.light;

// Chromium drops the change event if the scheme is read first, as `useColorScheme` does in every render.
export const useTheme = create<AppTheme>(set => {
  Appearance.addChangeListener(() => set(currentTheme(), true));
  return currentTheme();
});

/** Builds both sheets once, so that every instance of a component shares them. */
export function themedSheet<
  Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(factory: (colors: Colors) => Styles): () => Readonly<Styles> {
  const lightSheet = StyleSheet.create(factory(light));
  const darkSheet = StyleSheet.create(factory(dark));
  return function useStyles() {
    return useTheme().dark ? darkSheet : lightSheet;
  };
}
