import { sql, type Column, type SQL } from 'drizzle-orm';
import { extractSearchWords, RIDER_SEARCH_VECTOR } from '../database/schema/rider-search';

/** Text without a word gives null, which matches no row. */
function normalizeSearchText(searchText: string): SQL {
  return sql`nullif(${extractSearchWords(sql`${searchText}::text`)}, '')`;
}

const PHONE_NUMBER_PATTERN = /^[+(\d][\d\s()+.\p{Dash}]*$/u;

/** Matches the rows of `users` in whose name, email or phone number each word of `searchText` begins a word. */
export function matchRiders(searchText: string): SQL {
  const isPhoneNumber = PHONE_NUMBER_PATTERN.test(searchText);
  const words = normalizeSearchText(
    isPhoneNumber ? searchText.replace(/\D/g, '').replace(/^00/, '') : searchText,
  );
  return sql`${RIDER_SEARCH_VECTOR} @@ (replace(${words}, ' ', ':* & ') || ':*')::tsquery`;
}

/** Matches the rows whose `column` contains `searchText`, ignoring case, accents, spaces and punctuation. */
export function matchSubstring(column: Column, searchText: string): SQL {
  const columnWords = extractSearchWords(sql`${column}`);
  return sql`strpos(replace(${columnWords}, ' ', ''), replace(${normalizeSearchText(searchText)}, ' ', '')) > 0`;
}
