import { useColorScheme } from 'react-native';
import { useSettingsStore } from '@/stores/useSettingsStore';
import { themes } from '@/theme/themes';

/** Gives `{ scheme, colors, space, radius, size, fonts, type }`. */
export function useTheme() {
  const chosen = useSettingsStore((state) => state.settings.theme);
  const system = useColorScheme();
  return themes[chosen] ?? themes[system] ?? themes.light;
}

const sheets = { light: new WeakMap(), dark: new WeakMap() };

/** Builds `makeStyles(theme)` once a theme, however many components ask for it. */
export function useStyles(makeStyles) {
  const theme = useTheme();
  const built = sheets[theme.scheme];
  if (!built.has(makeStyles)) built.set(makeStyles, makeStyles(theme));
  return built.get(makeStyles);
}
