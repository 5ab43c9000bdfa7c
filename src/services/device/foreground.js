import { AppState } from 'react-native';

export const isInForeground = () => AppState.currentState === 'active';

export function watchForeground(onChange) {
  const subscription = AppState.addEventListener('change', () => onChange(isInForeground()));
  return () => subscription.remove();
}
