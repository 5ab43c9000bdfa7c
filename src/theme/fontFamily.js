export const fontFamily = (name) => name;
