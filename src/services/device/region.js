import { getCalendars, getLocales } from 'expo-localization';

/** The device's own settings. Any but `locale` and `timeZone` can be null. */
export function deviceRegion() {
  const [{ languageTag, regionCode, currencyCode }] = getLocales();
  return {
    locale: languageTag,
    // A region can also be a number, such as 419 for Latin America.
    country: /^[A-Z]{2}$/.test(regionCode) ? regionCode : null,
    currency: currencyCode,
    timeZone: getCalendars()[0].timeZone ?? 'UTC',
  };
}
