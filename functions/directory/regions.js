import { callingCodeOf, phoneCountries } from '@muster/domain/directory/contact';
import { noInput } from '@muster/domain/schema';
import { CURRENCY_CODES } from '@muster/domain/currencies';
import { action } from '../platform/callable.js';

const optionsOf = (values, labelOf) =>
  values
    .map((value) => ({ value, label: labelOf(value) }))
    .sort((a, b) => a.label.localeCompare(b.label, 'en'));

const countries = new Intl.DisplayNames('en', { type: 'region' });

function zoneLabel(timeZone) {
  const format = new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longGeneric' });
  return `${timeZone.replaceAll('_', ' ')} (${format.formatToParts().at(-1).value})`;
}

/** The choices for a company's region. A phone's JavaScript engine has no such lists. */
export const listRegions = action({ who: 'admin', schema: noInput }, () => {
  const currencies = new Intl.DisplayNames('en', { type: 'currency' });
  return {
    country: optionsOf(phoneCountries(), (code) => countries.of(code)),
    currency: optionsOf(CURRENCY_CODES, (code) => `${currencies.of(code)} (${code})`),
    timeZone: optionsOf([...new Set([...Intl.supportedValuesOf('timeZone'), 'UTC'])], zoneLabel),
  };
});

/** The choices for a phone number's country, at sign-in. */
export const listCountries = action({ who: 'anyone', schema: noInput }, () =>
  optionsOf(phoneCountries(), (code) => `${countries.of(code)} (${callingCodeOf(code)})`),
);
