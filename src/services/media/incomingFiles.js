/** Only a computer has files to paste or drop. */
export const watchIncomingFiles = () => () => {};
