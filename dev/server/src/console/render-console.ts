import { formatColorVariables } from '@garbi/api/pages/format-color-variables';
import { lightColors } from '@garbi/shared';
import Handlebars from 'handlebars';
import { readFileSync } from 'node:fs';
import { DEV_URLS } from '../dev-config';
import type { ConsolePanel } from './console-panel';

function readSiblingFile(fileName: string): string {
  return readFileSync(new URL(fileName, import.meta.url), 'utf8');
}

const pageTemplate = Handlebars.compile(readSiblingFile('console.hbs'));
const panelsTemplate = Handlebars.compile(readSiblingFile('panels.hbs'));
const styles = `:root { ${formatColorVariables(lightColors)} } ${readSiblingFile('console.css')}`;

export function renderPanels(panels: ConsolePanel[]): string {
  return panelsTemplate({ panels }, { helpers: { toJson: (value: unknown) => JSON.stringify(value) } });
}

export function renderConsolePage(panels: ConsolePanel[]): string {
  return pageTemplate({ styles, previewUrl: DEV_URLS.previewUrl, panels: renderPanels(panels) });
}
