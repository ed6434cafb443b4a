import { darkColors, lightColors, type Colors } from '@garbi/shared';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);
const FONT_PATH = require.resolve('@fontsource-variable/inter/files/inter-latin-wght-normal.woff2');

/** Returns a CSS declaration for each of `colors`, such as `--textSecondary: #586766;`. */
function formatColorVariables(colors: Colors): string {
  return Object.entries(colors)
    .map(([name, value]) => `--${name}: ${value};`)
    .join(' ');
}

/** CSS that declares the Inter font and a variable for each colour, light or dark as the browser prefers. */
export const THEME_STYLES = `
@font-face {
  font-family: Inter;
  font-weight: 100 900;
  src: url(data:font/woff2;base64,${readFileSync(FONT_PATH, 'base64')});
}
:root { ${formatColorVariables(lightColors)} }
@media (prefers-color-scheme: dark) { :root { ${formatColorVariables(darkColors)} } }
`;
