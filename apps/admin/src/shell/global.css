:root {
  color-scheme: light dark;
  --color-page: var(--color-surface);
}

@media (prefers-color-scheme: dark) {
  :root {
    --color-page: color-mix(in srgb, var(--color-background), black 35%);
  }
}

*,
*::before,
*::after {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--color-page);
  color: var(--color-text);
  font:
    0.875rem/1.45 'Inter Variable',
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
  -webkit-font-smoothing: antialiased;
}

h1,
h2,
h3,
p,
dl,
dd,
figure,
ul,
ol {
  margin: 0;
}

ul,
ol {
  padding: 0;
  list-style: none;
}

strong {
  font-weight: 600;
}

button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
}

a {
  color: var(--color-primary-text);
  font-weight: 600;
  text-decoration-color: color-mix(in srgb, currentColor 35%, transparent);
  text-underline-offset: 3px;
}

a:hover {
  text-decoration-color: currentColor;
}

svg {
  flex: none;
}

:focus-visible {
  outline: 2px solid var(--color-primary);
  outline-offset: 2px;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

[data-tone='neutral'] {
  --tone-container: var(--color-surface);
  --tone-text: var(--color-text-secondary);
}

[data-tone='success'] {
  --tone-container: var(--color-primary-container);
  --tone-text: var(--color-primary-text);
}

[data-tone='info'] {
  --tone-container: color-mix(in srgb, var(--color-location) 14%, var(--color-background));
  --tone-text: color-mix(in srgb, var(--color-location) 55%, var(--color-text));
}

[data-tone='warning'] {
  --tone-container: var(--color-warning-container);
  --tone-text: var(--color-warning-text);
}

[data-tone='error'] {
  --tone-container: var(--color-error-container);
  --tone-text: var(--color-error-text);
}

@media (prefers-reduced-motion: reduce) {
  * {
    animation: none !important;
    transition: none !important;
  }
}
