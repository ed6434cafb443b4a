import { darkColors, lightColors, type Colors, type Language } from '@garbi/shared';
import { readFileSync } from 'node:fs';
import { resolveResourcePath } from '../resource-path';
import { loadTemplate } from './load-template';

interface Page {
  language: Language;
  /** The document's title and its `h1`. */
  title: string;
  /** Markup from a template, with the classes of `templates/page.css`. It is not escaped again. */
  contentHtml: string;
}

function formatColorVariables(colors: Colors): string {
  return Object.entries(colors)
    .map(([name, value]) => `--${name}: ${value};`)
    .join(' ');
}

const STYLE_ELEMENT = `<style>
:root { ${formatColorVariables(lightColors)} }
@media (prefers-color-scheme: dark) { :root { ${formatColorVariables(darkColors)} } }
${readFileSync(resolveResourcePath('templates/page.css'), 'utf8')}</style>`;

const renderLayout = loadTemplate<Page & { styleElement: string }>('page');

/** Returns a branded HTML document, light or dark as the browser prefers, with no script and no other request. */
export function renderPage(page: Page): string {
  return renderLayout({ ...page, styleElement: STYLE_ELEMENT });
}
