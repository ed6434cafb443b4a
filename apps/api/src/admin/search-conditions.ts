import { between, like, sql, type Column, type SQL } from 'drizzle-orm';
import { vehicles } from '../database/schema';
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

const PLATE_DIGIT_COUNT = 4;
const PLATE_FRAGMENT_PATTERN = /^(\d{0,4})([A-Z]{0,3})$/;

/** Matches the rows of `vehicles` whose plate contains `searchText`, ignoring case, spaces and punctuation. */
export function matchPlates(searchText: string): SQL {
  const characters = searchText
    .normalize('NFKD')
    .toUpperCase()
    .replace(/[^\p{Letter}\p{Number}]/gu, '');
  const [, digits = '', letters = ''] = PLATE_FRAGMENT_PATTERN.exec(characters) ?? [];
  const fragment = `${digits} ${letters}`.trim();
  if (!fragment) return sql`false`;

  const containsFragment = like(vehicles.plate, `%${fragment}%`);
  if (digits.length < PLATE_DIGIT_COUNT) return containsFragment;
  // The range lets PostgreSQL use the index on `plate`.
  return sql`(${containsFragment} and ${between(vehicles.plate, `${digits} AAA`, `${digits} ZZZ`)})`;
}

const ID_PREFIX_PATTERN = /^[\da-f]{8}$/i;

/** Matches the rows whose UUID in `column` has `searchText` as its first group. The range can use an index. */
export function matchIdPrefix(column: Column, searchText: string): SQL {
  if (!ID_PREFIX_PATTERN.test(searchText)) return sql`false`;
  return between(
    column,
    `${searchText}-0000-0000-0000-000000000000`,
    `${searchText}-ffff-ffff-ffff-ffffffffffff`,
  );
}

/** Binds the IDs as one array, because `inArray` binds each one and a statement has at most 65,535 parameters. */
export function matchAnyId(column: Column, rows: { id: string }[]): SQL {
  return rows.length > 0 ? sql`${column} = any(${sql.param(rows.map(({ id }) => id))})` : sql`false`;
}

/** Matches the rows whose `column` contains `searchText`, ignoring case, accents, spaces and punctuation. */
export function matchSubstring(column: Column, searchText: string): SQL {
  const columnWords = extractSearchWords(sql`${column}`);
  return sql`strpos(replace(${columnWords}, ' ', ''), replace(${normalizeSearchText(searchText)}, ' ', '')) > 0`;
}
