export const marks = {
  italic: { fontStyle: 'italic' },
  boldItalic: {},
  code: { fontFamily: 'ui-monospace, Menlo, Consolas, monospace', fontSize: 14 },
};
