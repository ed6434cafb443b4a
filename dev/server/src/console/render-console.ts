import { THEME_STYLES } from '@garbi/api/pages/theme-styles';
import Handlebars from 'handlebars';
import { readFileSync } from 'node:fs';
import { DEV_URLS } from '../dev-config';
import type { ConsoleColumn } from './console-panel';

function readSiblingFile(fileName: string): string {
  return readFileSync(new URL(fileName, import.meta.url), 'utf8');
}

const pageTemplate = Handlebars.compile(readSiblingFile('console.hbs'));
const panelsTemplate = Handlebars.compile(readSiblingFile('panels.hbs'));
const styles = THEME_STYLES + readSiblingFile('console.css');

export function renderPanels(columns: ConsoleColumn[]): string {
  return panelsTemplate({ columns }, { helpers: { toJson: (value: unknown) => JSON.stringify(value) } });
}

export function renderConsolePage(columns: ConsoleColumn[]): string {
  return pageTemplate({ styles, previewUrl: DEV_URLS.previewUrl, panels: renderPanels(columns) });
}
