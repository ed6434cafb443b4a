import { darkColors, lightColors, type Language } from '@garbi/shared';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { resolveResourcePath } from '../resource-path';
import { formatColorVariables } from './format-color-variables';
import { loadTemplate } from './load-template';

interface Page {
  language: Language;
  /** The document's title and its `h1`. */
  title: string;
  /** Markup from a template, with the classes of `templates/page.css`. It is not escaped again. */
  contentHtml: string;
}

const require = createRequire(import.meta.url);
const FONT_PATH = require.resolve('@fontsource-variable/inter/files/inter-latin-wght-normal.woff2');

const STYLE_ELEMENT = `<style>
@font-face {
  font-family: Inter;
  font-weight: 100 900;
  src: url(data:font/woff2;base64,${readFileSync(FONT_PATH, 'base64')});
}
:root { ${formatColorVariables(lightColors)} }
@media (prefers-color-scheme: dark) { :root { ${formatColorVariables(darkColors)} } }
${readFileSync(resolveResourcePath('templates/page.css'), 'utf8')}</style>`;

const renderLayout = loadTemplate<Page & { styleElement: string }>('page');

/** Returns a branded HTML document, light or dark as the browser prefers, with no script and no other request. */
export function renderPage(page: Page): string {
  return renderLayout({ ...page, styleElement: STYLE_ELEMENT });
}
