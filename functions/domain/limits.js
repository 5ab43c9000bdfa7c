const MEGABYTE = 1024 * 1024;

export const LIMITS = {
  nameLength: 80,
  textLength: 10_000,
  fileBytes: 20 * MEGABYTE,
  groupMembers: 2_000,
  companyMembers: 10_000,
  staffSheetRows: 10_000,
  staffSheetBytes: 5 * MEGABYTE,
  urgentRecipients: 500,
};
