// What messages are searched by: `{ text, senderId, kind, from, until }`. Each is optional. `kind` is a
// message's, or 'link'. The last two are dates on this device, and both are included.
import { LINK_TERM, searchableTextOf } from '@muster/domain/chat/conversation';
import { parseSearch } from '@muster/domain/search/textTerms';
import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import { webLinksIn } from '../../utils/links';

/** What to ask the server for, and `matches(message)`, which has the last word. */
export function parseCriteria({ text = '', senderId, kind, from, until }) {
  const words = parseSearch(text);
  const wantsLink = kind === 'link';
  const terms = wantsLink ? [...words.terms, LINK_TERM] : words.terms;
  const wanted = Object.entries({ senderId, kind: !wantsLink && kind }).filter(
    ([, value]) => value,
  );
  const since = from ? parseISO(from).getTime() : 0;
  const before = until ? addDays(parseISO(until), 1).getTime() : null;

  return {
    terms,
    filters: wanted.map(([field, value]) => [field, '==', value]),
    since,
    before,
    isBlank: terms.length + wanted.length === 0 && !from && !until,
    matches: (message) =>
      message.kind !== 'system' &&
      !message.recalled &&
      message.sentAt >= since &&
      message.sentAt < (before ?? Infinity) &&
      wanted.every(([field, value]) => message[field] === value) &&
      words.matches(searchableTextOf(message)) &&
      (!wantsLink || webLinksIn(message.body).length > 0),
  };
}
