import { fileURLToPath } from 'node:url';

/**
 * Resolves `relativePath` against the API's package directory. This module and the bundle in `dist/` are both one
 * level below it.
 */
export function resolveResourcePath(relativePath: string): string {
  return fileURLToPath(new URL(`../${relativePath}`, import.meta.url));
}
