import { getCalendars, getLocales } from 'expo-localization';

// A keypad offers the region's decimal mark, which need not be the language's.
const LOCALES_BY_DECIMAL_MARK = { ',': 'de', '.': 'en' };

/** The device's own settings. `country` and `currency` can be null. Numbers are typed as in `numberLocale`. */
export function deviceRegion() {
  const [{ languageTag, regionCode, currencyCode, decimalSeparator }] = getLocales();
  return {
    numberLocale: LOCALES_BY_DECIMAL_MARK[decimalSeparator] ?? languageTag,
    // A region can also be a number, such as 419 for Latin America.
    country: /^[A-Z]{2}$/.test(regionCode) ? regionCode : null,
    currency: currencyCode,
    timeZone: getCalendars()[0].timeZone ?? 'UTC',
  };
}
