const MEGABYTE = 1024 * 1024;

export const LIMITS = {
  nameLength: 80,
  titleLength: 200,
  remarkLength: 1_000,
  textLength: 10_000,
  fileBytes: 20 * MEGABYTE,
  groupMembers: 2_000,
  mentions: 100,
  attachments: 20,
  pollOptions: 10,
  pinnedMessages: 20,
  audienceKeys: 300,
  companyMembers: 10_000,
  // A commit holds 10 MiB with its index entries, of which moving one member takes about 1.4 kB.
  movedAtOnce: 4_000,
  sheetRows: 10_000,
  sheetBytes: 5 * MEGABYTE,
  urgentRecipients: 500,
  recordPhotos: 9,
  reportClips: 3,
  absenceDays: 366,
  amount: 1e12,
  // Five for each character that a sales record is searched by.
  recordTerms: 2_000,
  // Half of the index entries that Firestore allows a document.
  textTerms: 20_000,
  exportRows: 20_000,
  workplaces: 100,
  holidays: 200,
  trackDays: 90,
  idsPerQuery: 30,
};
