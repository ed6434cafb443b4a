import { sql, type SQL } from 'drizzle-orm';

/** Returns the words of `text`, separated by one space, in lower case and without accents or Catalan's middle dot. */
export function extractSearchWords(text: SQL): SQL {
  const unaccentedText = sql`regexp_replace(normalize(${text}, nfkd), '[\\u0300-\\u036f\\u00b7]', '', 'g')`;
  return sql`btrim(regexp_replace(lower(${unaccentedText}), '[[:space:][:punct:]]+', ' ', 'g'))`;
}

// The last nine digits of a phone number are its Spanish form without the country code.
const RIDER_TEXT = sql`coalesce(full_name, '') || ' ' || coalesce(email, '') || ' ' || coalesce(phone || ' ' || right(phone, 9), '')`;

/** The expression of the search index on `users`. A query uses the index only if it repeats the expression. */
export const RIDER_SEARCH_VECTOR = sql`array_to_tsvector(string_to_array(${extractSearchWords(RIDER_TEXT)}, ' '))`;
