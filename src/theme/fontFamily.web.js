/** A browser needs to be told what to use for the scripts that Public Sans lacks. */
export const fontFamily = (name) => `${name}, system-ui, sans-serif`;
