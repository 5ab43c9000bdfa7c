import { BackHandler } from 'react-native';

/** Takes over Android's Back button, which outside the navigator leaves the app. Returns what stops it. */
export function watchBackButton(onBack) {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    onBack();
    return true;
  });
  return () => subscription.remove();
}
