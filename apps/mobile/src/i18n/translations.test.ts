import { ca } from './ca';
import { en } from './en';
import { es } from './es';
import { selectDeviceLanguage } from './select-device-language';

/** Replaces each text of `catalogue` with the sorted list of its placeholders. */
function extractPlaceholders(catalogue: object): object {
  return Object.fromEntries(
    Object.entries(catalogue).map(([key, value]) => [
      key,
      typeof value === 'string' ? [...new Set(value.match(/%\{\w+\}/g))].sort() : extractPlaceholders(value),
    ]),
  );
}

it.each(Object.entries({ es, ca }))(
  'has the English placeholders in every %s text',
  (_language, catalogue) => {
    expect(extractPlaceholders(catalogue)).toEqual(extractPlaceholders(en));
  },
);

it.each([
  [['ca-ES'], 'ca'],
  [['fr-FR'], 'en'],
  [['fr-FR', 'es-MX'], 'es'],
])('translates for the device locales %j into "%s"', (languageTags, expectedLanguage) => {
  expect(selectDeviceLanguage(languageTags)).toBe(expectedLanguage);
});
