// No 0, O, 1 or I. With 32 characters, every one is equally likely for a random byte.
const ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';

export const INVITE_CODE_LENGTH = 8;

export const INVITE_CODE_PATTERN = new RegExp(`^[${ALPHABET}]{${INVITE_CODE_LENGTH}}$`);

/** `randomBytes(count)` is the platform's secure source. */
export const drawInviteCode = (randomBytes) =>
  Array.from(randomBytes(INVITE_CODE_LENGTH), (byte) => ALPHABET[byte % ALPHABET.length]).join('');

export const formatInviteCode = (code) => `${code.slice(0, 4)} ${code.slice(4)}`;
