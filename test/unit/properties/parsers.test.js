import { parseCoordinates } from '@muster/domain/attendance/coordinates';
import { formatPhone, parseContact } from '@muster/domain/directory/contact';
import { inviteCodeField, clockField, dateField } from '@muster/domain/fields';
import { drawInviteCode, formatInviteCode } from '@muster/domain/inviteCode';
import { LIMITS } from '@muster/domain/limits';
import { parseServer } from '@muster/domain/mail/schemas';
import { describeMedia, mediaUrlOf } from '@muster/domain/media/reference';
import { parseAmount, toCents, typedAmount } from '@muster/domain/money';
import { Refusal } from '@muster/domain/refusal';
import { validate } from '@muster/domain/schema';
import fc from 'fast-check';
import { between, property, textOf } from '../support/properties';

const locale = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN');
const label = fc.stringMatching(/^[a-z][a-z0-9]{0,8}$/);

const position = fc.record({
  lat: between(-90e5, 90e5).map((value) => value / 1e5),
  lng: between(-180e5, 180e5).map((value) => value / 1e5),
});

function inDegreesAndMinutes(value, [positive, negative]) {
  const hundredths = Math.round(Math.abs(value) * 360_000);
  const [degrees, minutes] = [hundredths / 360_000, (hundredths / 6000) % 60].map(Math.floor);
  return `${degrees}°${minutes}′${(hundredths % 6000) / 100}″${value < 0 ? negative : positive}`;
}

property('a position is the same in each way that maps write it', position, ({ lat, lng }) => {
  const [north, east] = [lat.toFixed(5), lng.toFixed(5)];
  const angles = [inDegreesAndMinutes(lat, 'NS'), inDegreesAndMinutes(lng, 'EW')];
  for (const text of [
    `${north}, ${east}`,
    ` (${north},${east}) `.replaceAll('-', '−'),
    `${north}; ${east}`.replaceAll('.', ','),
    `geo:${north},${east}?z=3`,
    `https://maps.example/place/Dock+7/@${north},${east},17z`,
    angles.join(' '),
    [...angles].reverse().join(', '),
  ]) {
    expect(parseCoordinates(text)).toEqual({
      lat: expect.closeTo(lat, 5),
      lng: expect.closeTo(lng, 5),
    });
  }
});

property(
  'two angles on one axis, or 60 minutes, are no position',
  position,
  fc.constantFrom('NS', 'EW'),
  between(60, 99),
  ({ lat }, axis, minutes) => {
    const angle = inDegreesAndMinutes(lat, axis);
    expect(parseCoordinates(`${angle} ${angle}`)).toBeNull();
    expect(parseCoordinates(`10°${minutes}'N 20°E`)).toBeNull();
  },
);

property('an address is the same however it was copied', label, label, (name, domain) => {
  const value = `${name}@${domain}.example`;
  for (const text of [` ${value.toUpperCase()} `, `Al <${value}>`, `\u202amailto:${value}\u202c`])
    expect(parseContact(text, null)).toEqual({ kind: 'email', value });
});

property(
  'a number is the same however it is spaced',
  between(2_000_000, 9_999_999).map(String),
  fc.constantFrom('', ' ', '-', '.', '\u00a0'),
  (digits, gap) => {
    const value = `+1201${digits}`;
    const national = ['201', digits.slice(0, 3), digits.slice(3)].join(gap);
    expect(parseContact(national, 'US')).toEqual({ kind: 'phone', value });
    for (const text of [formatPhone(value), `001${gap}${national}`, `tel:+1${national}`])
      expect(parseContact(text, 'DE').value).toBe(value);
  },
);

property(
  'any invite code is read back as it is shown or typed',
  fc.uint8Array({ minLength: 8, maxLength: 8 }),
  (bytes) => {
    const code = drawInviteCode(() => bytes);
    const shown = formatInviteCode(code);
    for (const text of [shown, ` ${shown.toLowerCase().replace(' ', '-')}\n`])
      expect(validate(inviteCodeField, text)).toBe(code);
  },
);

property('a mail server is read with its port', label, between(1, 65_535), (name, port) => {
  const host = `imap.${name}.example`;
  expect(parseServer(`${host.toUpperCase()}.`)).toEqual({ host, port: 993 });
  for (const text of [`${host}:${port}`, `imaps://${host} : ${port}/`])
    expect(parseServer(text)).toEqual({ host, port });
  expect(() => parseServer(`${host}:${port + 65_535}`)).toThrow('Enter a server name');
});

property('an amount survives its form field', between(1, 1e14 - 1), locale, (cents, where) => {
  expect(toCents(parseAmount(typedAmount(cents / 100, where), where))).toBe(cents);
});

property(
  'an amount keeps every digit that was typed, or is refused',
  textOf("0112233456789.,' ", { maxLength: 9 }),
  locale,
  (text, where) => {
    const digitsOf = (written) => written.replace(/\D/g, '').replace(/^0+|0+$/g, '');
    try {
      expect(digitsOf(parseAmount(text, where).toFixed(2))).toBe(digitsOf(text));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
    }
  },
);

property(
  'a date or clock time is accepted exactly if it exists',
  between(2000, 2400),
  between(0, 25),
  between(0, 61),
  (year, ...numbers) => {
    const [first, second] = numbers.map((number) => String(number).padStart(2, '0'));
    const text = `${year}-${first}-${second}`;
    const exists = new Date(Date.UTC(year, first - 1, second)).toISOString().startsWith(text);
    expect(!dateField.validate(text).error).toBe(exists);
    expect(!clockField.validate(`${first}:${second}`).error).toBe(first < 24 && second < 60);
  },
);

property(
  'a media URL gives back its facts, whatever the file is called',
  fc.uuid(),
  fc.record({
    name: fc.string({ unit: 'grapheme', maxLength: 60, size: 'max' }),
    mimeType: fc.string(),
    size: between(1, LIMITS.fileBytes),
  }),
  (id, facts) => {
    expect(describeMedia(mediaUrlOf(id, facts))).toMatchObject({ id, ...facts });
  },
);
