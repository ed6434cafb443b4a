import { darkColors, FLOATING_SHADOW, lightColors, radii, spacing } from '@garbi/shared';

function declareVariables(prefix: string, tokens: Record<string, string | number>): string {
  return Object.entries(tokens)
    .map(([name, value]) => {
      const kebabCaseName = name.replace(/[A-Z]/g, '-$&').toLowerCase();
      return `--${prefix}-${kebabCaseName}: ${typeof value === 'number' ? `${value}px` : value};`;
    })
    .join('');
}

/** The design tokens as CSS variables, such as `--color-text-secondary`, `--space-md` and `--radius-card`. */
export const THEME_CSS = `
:root {
  ${declareVariables('color', lightColors)}
  ${declareVariables('space', spacing)}
  ${declareVariables('radius', radii)}
  --color-brand: ${lightColors.inverseSurface};
  --shadow-floating: ${FLOATING_SHADOW};
}
@media (prefers-color-scheme: dark) {
  :root { ${declareVariables('color', darkColors)} }
}`;
