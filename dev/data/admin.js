/** Lines of CSV, as the import's actions take them. */
export const staffSheetOf = (lines) => ({
  fileName: 'staff.csv',
  base64: Buffer.from(lines.join('\n')).toString('base64'),
});
