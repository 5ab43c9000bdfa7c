import { countGraphemes } from 'unicode-segmenter/grapheme';
import { excerpt, plural } from '../text.js';
import { isRollCall } from './rollCall.js';

export const ALERTS_PER_HOUR = 3;

/** A call's text takes about a minute to speak, like the longest voice clip. */
export const CHANNELS = {
  sms: { label: 'SMS', phrase: 'An SMS', textLength: 140 },
  call: { label: 'Call', phrase: 'A call', textLength: 1000 },
};

/** As a person counts: a flag, or a letter with its accents, is one. */
export const visibleLength = (text) => countGraphemes(text.trim());

/** The channels that can carry a message, the usual one first. */
export function channelsFor(message) {
  if (message.recalled) return [];
  return { text: ['sms', 'call'], voice: ['call'] }[message.kind] ?? [];
}

/** Why a text is too long for a channel, or null. */
export function lengthProblem(text, channel) {
  const { phrase, textLength } = CHANNELS[channel];
  const excess = visibleLength(text) - textLength;
  if (excess <= 0) return null;
  return `${phrase} takes at most ${plural(textLength, 'character')}. Shorten this by ${excess}.`;
}

const POINTER = ' (open Muster)';

/** An SMS that follows a long or a voice call points to the app for the rest. */
function wordsOf({ channel, text, mediaUrl }) {
  if (channel === 'call' || !(mediaUrl || lengthProblem(text, channel))) return text;
  return excerpt(text, CHANNELS.sms.textLength - POINTER.length) + POINTER;
}

/** What the carrier gets: who sent it, their words unless these are withheld, and in an SMS any link. */
export function textToDial(alert, { senderName, companyName, link, isWithheld }) {
  const heading = `${isRollCall(alert) ? 'Roll-call' : 'Urgent'} from ${senderName}, ${companyName}`;
  const text = isWithheld
    ? `${companyName}: something is waiting in Muster.`
    : `${heading}: ${wordsOf(alert)}`;
  return alert.channel === 'sms' && link ? `${text}\n${link}` : text;
}
