export const RECENT_DAYS = 30;

/** Only the sender's address counts: anyone can put the manager's in their display name. */
export function judgeMail({ isFlaggedOnServer, fromAddress }, managerEmail) {
  const isFromManager =
    Boolean(managerEmail) && fromAddress.toLowerCase() === managerEmail.toLowerCase();
  const important = isFlaggedOnServer || isFromManager;
  return { important, flagged: important, isFromManager };
}
