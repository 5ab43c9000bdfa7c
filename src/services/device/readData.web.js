/** A browser's import holds the data itself. */
export const readData = (imported) => imported;
