// Anyone can create a company and type any address, so whoever gets an invitation can stop them all.
import { optOutSchema } from '@muster/domain/auth/schemas';
import { Refusal } from '@muster/domain/refusal';
import { t } from '@muster/domain/words';
import { action } from '../platform/callable.js';
import { database, fetchRowsById, serverTime } from '../platform/database.js';
import { digest } from '../platform/digest.js';
import { keyedHash } from './codes.js';

const KEY_BYTES = 16;

const optOuts = () => database().collection('invitationOptOuts');

export const optOutKeyOf = (contact) =>
  Buffer.from(keyedHash(`opt-out\n${contact}`), 'hex').toString('base64url', 0, KEY_BYTES);

/** For each contact, whether its owner wants no invitations. */
export const fetchOptOuts = async (contacts) =>
  (
    await fetchRowsById(
      optOuts(),
      contacts.map((contact) => digest(contact)),
    )
  ).map(Boolean);

export const stopInvitations = action(
  { who: 'anyone', schema: optOutSchema },
  async ({ input }) => {
    const { contact, key, isStopped } = input;
    // Compared as digests, so that the time it takes tells nothing of the key.
    if (digest(key) !== digest(optOutKeyOf(contact)))
      throw new Refusal(t('This link is not complete. Open it from the invitation again.'));
    const ref = optOuts().doc(digest(contact));
    await (isStopped ? ref.set({ at: serverTime() }) : ref.delete());
  },
);
