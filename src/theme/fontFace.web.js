/** A browser has one family of every weight, and the system's for the scripts that it lacks. */
export const fontFace = (name, fontWeight) => ({
  fontFamily: 'PublicSans, system-ui, sans-serif',
  fontWeight,
});
