import { contactsOf } from '@muster/domain/directory/records';

export default {
  name: 'members-trusted-contacts',
  collection: 'members',
  // Nothing says whether an admin has changed a signed-in member's contacts, so only proved ones count.
  change: (member) =>
    member.trustedContacts ? null : { trustedContacts: member.userId ? [] : contactsOf(member) },
};
