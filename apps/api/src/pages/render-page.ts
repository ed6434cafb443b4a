import type { Language } from '@garbi/shared';
import { readFileSync } from 'node:fs';
import { resolveResourcePath } from '../resource-path';
import { loadTemplate } from './load-template';
import { THEME_STYLES } from './theme-styles';

interface Page {
  language: Language;
  /** The document's title and its `h1`. */
  title: string;
  /** Markup from a template, with the classes of `templates/page.css`. It is not escaped again. */
  contentHtml: string;
}

const PAGE_STYLES = readFileSync(resolveResourcePath('templates/page.css'), 'utf8');
const STYLE_ELEMENT = `<style>${THEME_STYLES}${PAGE_STYLES}</style>`;

const renderLayout = loadTemplate<Page & { styleElement: string }>('page');

/** Returns a branded HTML document, light or dark as the browser prefers, with no script and no other request. */
export function renderPage(page: Page): string {
  return renderLayout({ ...page, styleElement: STYLE_ELEMENT });
}
