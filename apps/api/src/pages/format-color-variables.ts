import type { Colors } from '@garbi/shared';

/** Returns a CSS declaration for each of `colors`, such as `--textSecondary: #586766;`. */
export function formatColorVariables(colors: Colors): string {
  return Object.entries(colors)
    .map(([name, value]) => `--${name}: ${value};`)
    .join(' ');
}
