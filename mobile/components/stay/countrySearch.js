import { COUNTRY_CODES, getCountryAliases, getCountryName } from '@wakala/domain/countries';
import { normalizeSearchText } from '@wakala/domain/search';

/** Returns every country as `{ code, name, searchTerms }`, ordered by name. */
export function listCountries() {
  const countries = COUNTRY_CODES.map((code) => ({
    code,
    name: getCountryName(code),
    searchTerms: [...getCountryAliases(code), code].map(normalizeSearchText),
  }));
  return countries.sort((left, right) => (left.searchTerms[0] < right.searchTerms[0] ? -1 : 1));
}

/** Returns the countries with a name that starts with `text`, then those with one that contains it. */
export function searchCountries(countries, text) {
  const search = normalizeSearchText(text);
  const matches = countries.filter(({ searchTerms }) =>
    searchTerms.some((term) => term.includes(search)),
  );
  const isPrefixMatch = ({ searchTerms }) => searchTerms.some((term) => term.startsWith(search));
  return [
    ...matches.filter(isPrefixMatch),
    ...matches.filter((country) => !isPrefixMatch(country)),
  ];
}
