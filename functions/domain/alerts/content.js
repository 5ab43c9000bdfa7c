import { countGraphemes } from 'unicode-segmenter/grapheme';
import { excerpt } from '../text.js';
import { msg, say, t } from '../words.js';
import { isRollCall } from './rollCall.js';

export const ALERTS_PER_HOUR = 3;

/** A call's text takes about a minute to speak, like the longest voice clip. */
export const CHANNELS = {
  sms: { label: msg('SMS'), textLength: 140 },
  call: { label: msg('noun|Call'), textLength: 1000 },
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
  const { textLength } = CHANNELS[channel];
  const excess = visibleLength(text) - textLength;
  if (excess <= 0) return null;
  return t(
    '{channel, select, sms {An SMS takes at most {most, number} characters.} other {A call takes at most {most, number} characters.}} Shorten this by {excess}.',
    { channel, most: textLength, excess },
  );
}

const withPointer = (text) => t('{text} (open Muster)', { text });

/** An SMS that follows a long or a voice call points to the app for the rest. */
function wordsOf({ channel, text, mediaUrl }) {
  if (channel === 'call' || !(mediaUrl || lengthProblem(text, channel))) return text;
  return withPointer(excerpt(text, CHANNELS.sms.textLength - withPointer('').length));
}

/** What the carrier gets: who sent it, their words unless these are withheld, and in an SMS any link. */
export function textToDial(alert, { senderName, companyName, link, isWithheld }) {
  const values = {
    name: senderName,
    company: companyName,
    text: wordsOf({ ...alert, text: say(alert.text) }),
  };
  const inFull = isRollCall(alert)
    ? t('Roll-call from {name}, {company}: {text}', values)
    : t('Urgent from {name}, {company}: {text}', values);
  const text = isWithheld ? t('{company}: something is waiting in Muster.', values) : inFull;
  return alert.channel === 'sms' && link ? `${text}\n${link}` : text;
}
