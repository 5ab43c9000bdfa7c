// Whoever proves a contact on a record that nobody has taken gets that record. But what was privately
// sent to it is only for the contacts that it had then. The others are its `laterContacts`.
import { contactsOf } from './records.js';

const MOST_PAST_CONTACTS = 10;

const without = (unwanted, contacts) => contacts.filter((contact) => !unwanted.includes(contact));

/** Whether a change would offer a record that nobody has taken to another address or number. */
export const invitesAnotherContact = (member, after) =>
  !member.userId && without(contactsOf(member), contactsOf(after)).length > 0;

/** The contacts that open a record with all that was sent to it. */
export const addresseesOf = (member) => without(member.laterContacts, contactsOf(member));

export const isAddressee = (account, member) =>
  addresseesOf(member).some((contact) => contactsOf(account).includes(contact));

function laterContactsOf(before, after, hasPrivateItems) {
  if (!invitesAnotherContact(before, after)) return before.laterContacts;
  return hasPrivateItems ? without(addresseesOf(before), contactsOf(after)) : [];
}

/** What else changes when a record, read with its contact `history`, gets the contacts of `after`. */
export function withContactsChanged(before, after, hasPrivateItems = false) {
  if (before.email === after.email && before.phone === after.phone) return {};
  const { history, trustedContacts } = before;
  const current = contactsOf(after);
  const past = without(current, [...history.past, ...contactsOf(before)]).slice(
    -MOST_PAST_CONTACTS,
  );
  const isTrusted = (contact) => [...trustedContacts, ...history.trusted].includes(contact);
  return {
    history: { past, trusted: past.filter(isTrusted) },
    trustedContacts: current.filter(isTrusted),
    laterContacts: laterContactsOf(before, after, hasPrivateItems),
  };
}

/** True if no contact would be left to open the record, so that the person needs a new one. */
export const needsReissue = (before, after, hasPrivateItems) =>
  invitesAnotherContact(before, after) &&
  addresseesOf({ ...after, ...withContactsChanged(before, after, hasPrivateItems) }).length === 0;

/** What a reissued record keeps, besides the fields that an admin edits. */
export function keptOnReissue(before, after) {
  const { pastStays, joinedAt, history } = {
    ...before,
    ...withContactsChanged(before, after),
  };
  return { pastStays, joinedAt, history: { past: history.past } };
}
