/** A browser needs to be told the font and weight for the scripts that Public Sans lacks. */
export const fontFace = (name, fontWeight) => ({
  fontFamily: `${name}, system-ui, sans-serif`,
  fontWeight,
});
