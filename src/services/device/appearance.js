import { Appearance } from 'react-native';

/** Makes the system's own parts, such as pickers and the keyboard, match the app. */
export function applyAppearance(appearance) {
  Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
}
