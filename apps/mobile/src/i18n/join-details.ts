/** Joins the non-empty `details` into one line, as in "560 m · Open 24 hours". */
export function joinDetails(...details: (string | null)[]): string {
  return details.filter(Boolean).join(' · ');
}
