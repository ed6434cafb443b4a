body {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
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
  border: 10px solid var(--text);
  border-radius: 52px;
  background: var(--background);
}

iframe {
  display: block;
  width: 390px;
  height: clamp(640px, 100vh - 52px, 844px);
  border: 0;
}

main {
  flex: 1 1 380px;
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

#error:not(:empty) {
  padding: 12px 16px;
  border-radius: 14px;
  background: var(--errorContainer);
  color: var(--errorText);
}

#panels {
  columns: 400px;
}

section {
  margin-bottom: 14px;
  padding: 0 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--background);
  break-inside: avoid;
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
  flex: 1 1 120px;
  margin: 0;
  color: var(--textSecondary);
  overflow-wrap: anywhere;
}

.row strong {
  display: block;
  color: var(--text);
}

.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
}

.actions button,
.actions a {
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

.actions [aria-current='true'] {
  background: var(--primary);
  color: var(--onPrimary);
}
