body {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 32px;
  margin: 0;
  padding: 16px 32px;
  background: var(--surface);
  color: var(--text);
  font:
    14px/1.4 Inter,
    system-ui,
    sans-serif;
}

.phone {
  position: sticky;
  top: 16px;
  overflow: hidden;
  border: 10px solid var(--inverseSurface);
  border-radius: 52px;
  background: var(--background);
}

.phone p {
  position: absolute;
  inset: 45% 64px auto;
  color: var(--textSecondary);
  text-align: center;
}

iframe {
  position: relative;
  display: block;
  width: 390px;
  height: clamp(640px, 100vh - 52px, 844px);
  border: 0;
}

/* The panels wrap below the phone, which would then cover them. */
@media (width < 920px) {
  .phone {
    position: relative;
  }
}

main {
  flex: 1 1 380px;
  max-width: 1040px;
}

h1 {
  margin: 16px 0;
  font-size: 28px;
  letter-spacing: -0.7px;
}

h1 span {
  color: var(--primaryText);
}

h2 {
  margin: 0;
  padding: 12px 0 8px;
  color: var(--textSecondary);
  font-size: 12px;
  letter-spacing: 0.4px;
  text-transform: uppercase;
}

.alerts {
  position: fixed;
  right: 32px;
  bottom: 8px;
}

.alerts p:not(:empty) {
  padding: 12px 16px;
  border: 1px solid var(--errorText);
  border-radius: 14px;
  background: var(--errorContainer);
  color: var(--errorText);
}

#panels {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(360px, 1fr));
  gap: 0 14px;
}

section {
  margin-bottom: 14px;
  padding: 0 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--background);
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px 12px;
  padding: 8px 0;
  border-top: 1px solid var(--border);
}

.row p {
  flex: 1;
  min-width: min-content;
  margin: 0;
  color: var(--textSecondary);
}

.row strong {
  display: block;
  color: var(--text);
  font-weight: 600;
}

.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
}

button,
a {
  padding: 6px 12px;
  border: 0;
  border-radius: 999px;
  background: var(--primaryContainer);
  color: var(--primaryText);
  font: inherit;
  font-size: 13px;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}

:is(button, a):hover {
  filter: brightness(0.95);
}

:is(button, a):active {
  filter: brightness(0.85);
}

.options {
  display: flex;
  padding: 2px;
  border-radius: 999px;
  background: var(--surface);
}

.options button {
  padding: 4px 10px;
  background: var(--surface);
  color: var(--textSecondary);
}

.options [aria-pressed='true'] {
  background: var(--primary);
  color: var(--onPrimary);
}
