import { Appearance } from 'react-native';

/** Gives the system's own parts, such as the share sheet and the text menu, the chosen theme. */
export const followSettings = ({ theme }) =>
  Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
