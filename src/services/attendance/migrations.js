/** A track that was under way gains what the recorder now keeps between fixes. */
export const recordingMigration = {
  format: 2,
  shelf: 'track',
  change: (value, key) => (key === 'recording' ? { undecided: [], savedM: 0, ...value } : value),
};
