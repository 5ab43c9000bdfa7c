import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { assistKeyboard } from '../services/device/keyboardAssist';

export function useKeyboardAssist() {
  const root = use(NavigationContainerRefContext);
  useEffect(() => assistKeyboard((onMove) => root.addListener('state', onMove)), [root]);
}
