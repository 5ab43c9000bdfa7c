/** For a failure that nobody is waiting on. */
export const logError = (error) => console.error(error);

/** For a failure that the app expects and recovers from. */
export const logWarning = (error) => console.warn(error);
