import { darkColors, lightColors, type ColorName, type Colors, type Language } from '@garbi/shared';
import type { Email } from '../adapters/mailer';
import { loadTemplate } from '../pages/load-template';
import type { EmailContent } from './email-content';

interface EmailDocument extends EmailContent {
  language: Language;
  logoUrl: string;
  footerLines: string[];
}

interface EmailTheme {
  colors: Colors & { accent: string };
  darkStyleElement: string;
}

const renderHtml = loadTemplate<EmailDocument & EmailTheme>('email');

function createTheme(accentName: ColorName): EmailTheme {
  return {
    colors: { ...lightColors, accent: lightColors[accentName] },
    darkStyleElement: `<style>@media (prefers-color-scheme: dark) {
      .page { background: ${darkColors.background} !important; color: ${darkColors.text} !important; }
      .panel { background-color: ${darkColors.primaryContainer} !important; }
      .quote { background: ${darkColors.surface} !important; }
      .card { border-color: ${darkColors.border} !important; }
      .secondary { color: ${darkColors.textSecondary} !important; }
      .accent { color: ${darkColors[accentName]} !important; }
      .button { background: ${darkColors.primary} !important; color: ${darkColors.onPrimary} !important; }
    }</style>`,
  };
}

function renderText(document: EmailDocument): string {
  const { title, titleAccent, paragraphs, quotes = [], tables = [], action, note, footerLines } = document;
  const blocks = [
    `${title} ${titleAccent}`,
    ...paragraphs,
    ...quotes.map(({ label, value }) => `${label}:\n${value}`),
    ...tables.map((rows) => rows.map(({ label, value }) => `${label}: ${value}`).join('\n')),
    ...(action ? [`${action.label}:\n${action.url.href}`] : []),
    note,
    footerLines.join('\n'),
  ];
  return blocks.join('\n\n');
}

export function renderEmail(document: EmailDocument): Omit<Email, 'to'> {
  const theme = createTheme(document.isAlert ? 'errorText' : 'primaryText');
  return {
    subject: document.subject,
    text: renderText(document),
    html: renderHtml({ ...document, ...theme }),
  };
}
