import { findPhoneNumbers } from '@muster/domain/directory/contact';
import { withoutMarks } from '@muster/domain/formatting';
import { tokenize } from 'linkifyjs';

const SAFE_ADDRESS = /^(https?|mailto):/i;

// Both finders take a moment, and most texts hold nothing for them.
const MAY_HOLD_ADDRESS = /\S\.\S|:\/\//;
const MAY_HOLD_PHONE = /(?:\d[ ().-]{0,2}){7}/;

// A pasted table of figures holds no phone number, and would take a quarter of a second to rule out.
const MOST_DIGITS = 600;

export const mayHoldLink = (text) => MAY_HOLD_ADDRESS.test(text) || MAY_HOLD_PHONE.test(text);

function splitAtAddresses(text) {
  if (!MAY_HOLD_ADDRESS.test(text)) return [{ text }];
  return tokenize(text).map((token) => {
    const address = token.isLink ? token.toHref('https') : '';
    return { text: token.toString(), ...(SAFE_ADDRESS.test(address) && { address }) };
  });
}

function splitAtPhones(text, country) {
  if (!MAY_HOLD_PHONE.test(text) || text.match(/\d/g).length > MOST_DIGITS) return [{ text }];
  const phones = findPhoneNumbers(text, country);
  return [
    { text: text.slice(0, phones[0]?.start) },
    ...phones.flatMap(({ phone, start, end }, index) => [
      { text: text.slice(start, end), address: `tel:${phone}` },
      { text: text.slice(end, phones[index + 1]?.start) },
    ]),
  ];
}

/** A text in parts, `{ text, address }`. Web and mail addresses and phone numbers have an address. */
export const splitAtLinks = (text, country) =>
  splitAtAddresses(text).flatMap((part) =>
    part.address ? part : splitAtPhones(part.text, country),
  );

/** The parts of a formatted text that lead to the web. */
export const webLinksIn = (text) =>
  splitAtAddresses(withoutMarks(text)).filter(({ address }) => address?.startsWith('http'));
