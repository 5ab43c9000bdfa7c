export const marks = {
  italic: { fontStyle: 'italic' },
  boldItalic: {},
  // A text font may have outlines of some.
  emoji: { fontFamily: '"Apple Color Emoji", "Segoe UI Emoji", "Noto Color Emoji", sans-serif' },
  code: { fontFamily: 'ui-monospace, Menlo, Consolas, monospace', fontSize: 14 },
};
