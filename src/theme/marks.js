import { Platform } from 'react-native';

const isIos = Platform.OS === 'ios';

// A phone slants only a family that has an italic face, so italics are in the system's own.
export const marks = {
  italic: { fontFamily: isIos ? 'System' : 'sans-serif', fontStyle: 'italic' },
  boldItalic: { fontWeight: '700' },
  emoji: {},
  code: { fontFamily: isIos ? 'Menlo' : 'monospace', fontSize: 14 },
};
