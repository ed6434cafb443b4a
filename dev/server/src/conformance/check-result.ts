export interface CheckResult {
  name: string;
  /** Empty when the check passed. */
  errors: string[];
}
