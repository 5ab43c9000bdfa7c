import { findPhoneNumbers } from '@muster/domain/directory/contact';
import { withoutMarks } from '@muster/domain/formatting';
import { tokenize } from 'linkifyjs';

const SAFE_ADDRESS = /^(https?|mailto):/i;

// These finders take a moment, and most texts hold nothing for them.
const MAY_HOLD_ADDRESS = /\S\.\S|:\/\//;
const MAY_HOLD_PHONE = /(?:\d[ ().-]{0,2}){7}/;

// Only the plainest ways to write one in English, Spanish and Chinese.
const STREET_ADDRESS = new RegExp(
  [
    /\b\d{1,5}[A-Za-z]? (?:[A-Z\d][\w’'.-]{0,20} ){1,3}(?:Street|St|Road|Rd|Avenue|Ave|Boulevard|Blvd|Lane|Drive|Way|Square)\b/,
    /\b(?:Calle|Avenida|Avda\.|Paseo|Plaza|Carrera) (?:[A-Za-zÀ-ÿ]{1,20},? ){1,4}\d{1,5}\b/,
    /[\u4e00-\u9fff]{2}[东西南北中]?(?:路|街|大道)\d{1,5}号/,
  ]
    .map(({ source }) => source)
    .join('|'),
  'g',
);

// A pasted table of figures holds no phone number, and would take a quarter of a second to rule out.
const MOST_DIGITS = 600;

export const mayHoldLink = (text) =>
  [MAY_HOLD_ADDRESS, MAY_HOLD_PHONE, STREET_ADDRESS].some((pattern) => text.search(pattern) >= 0);

function splitAtAddresses(text) {
  if (!MAY_HOLD_ADDRESS.test(text)) return [{ text }];
  return tokenize(text).map((token) => {
    const address = token.isLink ? token.toHref('https') : '';
    return { text: token.toString(), ...(SAFE_ADDRESS.test(address) && { address }) };
  });
}

/** Each of `finds` is `{ start, end, address }`, in order. */
const splitAt = (text, finds) => [
  { text: text.slice(0, finds[0]?.start) },
  ...finds.flatMap(({ start, end, address }, index) => [
    { text: text.slice(start, end), address },
    { text: text.slice(end, finds[index + 1]?.start) },
  ]),
];

function phonesIn(text, country) {
  if (!MAY_HOLD_PHONE.test(text) || text.match(/\d/g).length > MOST_DIGITS) return [];
  return findPhoneNumbers(text, country).map(({ phone, ...place }) => ({
    ...place,
    address: `tel:${phone}`,
  }));
}

export const mapLinkTo = (place) => `geo:0,0?q=${encodeURIComponent(place)}`;

const streetsIn = (text) =>
  [...text.matchAll(STREET_ADDRESS)].map(({ 0: street, index }) => ({
    start: index,
    end: index + street.length,
    address: mapLinkTo(street),
  }));

const splittingAt = (find) => (part) => (part.address ? part : splitAt(part.text, find(part.text)));

/** A text in parts, `{ text, address }`. Phone numbers and web, mail and street addresses lead somewhere. */
export const splitAtLinks = (text, country) =>
  splitAtAddresses(text)
    .flatMap(splittingAt((rest) => phonesIn(rest, country)))
    .flatMap(splittingAt(streetsIn));

/** The parts of a formatted text that lead to the web. */
export const webLinksIn = (text) =>
  splitAtAddresses(withoutMarks(text)).filter(({ address }) => address?.startsWith('http'));
