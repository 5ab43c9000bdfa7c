import { callingCodeOf, phoneCountries } from '@muster/domain/directory/contact';
import { noInput } from '@muster/domain/schema';
import { CURRENCY_CODES } from '@muster/domain/currencies';
import { textOrder } from '@muster/domain/text';
import { currentLocale } from '@muster/domain/words';
import { action } from '../platform/callable.js';

function optionsOf(values, labelOf) {
  const compare = textOrder();
  return values
    .map((value) => ({ value, label: labelOf(value) }))
    .sort((a, b) => compare(a.label, b.label));
}

const namesOf = (type) => new Intl.DisplayNames(currentLocale(), { type });

function zoneLabel(timeZone) {
  const format = new Intl.DateTimeFormat(currentLocale(), {
    timeZone,
    timeZoneName: 'longGeneric',
  });
  return `${timeZone.replaceAll('_', ' ')} (${format.formatToParts().find(({ type }) => type === 'timeZoneName').value})`;
}

/** The choices for a company's region. A phone's JavaScript engine has no such lists. */
export const listRegions = action({ who: 'admin', schema: noInput }, () => {
  const [countries, currencies] = ['region', 'currency'].map(namesOf);
  return {
    country: optionsOf(phoneCountries(), (code) => countries.of(code)),
    currency: optionsOf(CURRENCY_CODES, (code) => `${currencies.of(code)} (${code})`),
    timeZone: optionsOf([...new Set([...Intl.supportedValuesOf('timeZone'), 'UTC'])], zoneLabel),
  };
});

/** The choices for a phone number's country, at sign-in. */
export const listCountries = action({ who: 'anyone', schema: noInput }, () => {
  const countries = namesOf('region');
  return optionsOf(phoneCountries(), (code) => `${countries.of(code)} (${callingCodeOf(code)})`);
});
