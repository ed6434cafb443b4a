const MAX_PRINTED_ERRORS = 10;

export interface CheckResult {
  name: string;
  /** Empty when the check passed. */
  errors: string[];
}

/** Prints each of `results`, and returns the exit code for them. */
export function reportResults(results: CheckResult[]): number {
  for (const { name, errors } of results) {
    const heading = errors.length === 0 ? `PASS ${name}` : `FAIL ${name} (errors: ${errors.length})`;
    console.log([heading, ...errors.slice(0, MAX_PRINTED_ERRORS)].join('\n     '));
  }
  return results.every(({ errors }) => errors.length === 0) ? 0 : 1;
}
