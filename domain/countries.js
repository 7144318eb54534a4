import countries from 'i18n-iso-countries/index.js';
import englishLocale from 'i18n-iso-countries/langs/en.json' with { type: 'json' };

countries.registerLocale(englishLocale);

/** ISO 3166-1 alpha-2 codes. `countries.isValid` is unsuitable: it also accepts "SAU" and "682". */
export const COUNTRY_CODES = Object.keys(countries.getAlpha2Codes());

export function getCountryName(countryCode) {
  return countries.getName(countryCode, 'en');
}

/** Returns every English name of a country, such as "United Arab Emirates" and "UAE". */
export function getCountryAliases(countryCode) {
  return countries.getName(countryCode, 'en', { select: 'all' });
}
