export const fontFace = (fontFamily) => ({ fontFamily });
