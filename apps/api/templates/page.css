* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.45 Inter,
    -apple-system,
    'Segoe UI',
    Roboto,
    Arial,
    sans-serif;
  overflow-wrap: break-word;
}

main,
form {
  display: flex;
  flex-direction: column;
  gap: 16px;
}

main {
  max-width: 480px;
  margin: 0 auto;
  padding: 16px 16px 32px;
}

h1 {
  font-size: 1.75rem;
  line-height: 1.15;
  letter-spacing: -0.02em;
}

a {
  color: var(--primaryText);
}

:focus-visible {
  outline: 3px solid var(--secondary);
  outline-offset: 2px;
}

.brand {
  --sunRadius: 52px;
  display: flex;
  align-items: center;
  gap: 12px;
  margin-bottom: 8px;
  padding: 28px 24px;
  border-radius: 28px;
  background: radial-gradient(
      circle at calc(100% - var(--sunRadius) / 2) 20%,
      var(--tertiary) var(--sunRadius),
      transparent calc(var(--sunRadius) + 1px)
    )
    var(--primaryContainer);
  font-size: 1.5rem;
  font-weight: 700;
  letter-spacing: -0.02em;
}

.lead,
.note {
  color: var(--textSecondary);
}

.note {
  font-size: 0.8125rem;
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  min-height: 52px;
  padding: 8px 24px;
  border: 0;
  border-radius: 999px;
  background: var(--primary);
  color: var(--onPrimary);
  font: inherit;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button:active {
  opacity: 0.8;
}

.button + .button {
  background: var(--primaryContainer);
  color: var(--primaryText);
}

.details {
  padding: 0 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
}

.details > div {
  padding: 12px 0;
}

.details > div + div {
  border-top: 1px solid var(--border);
}

.details dt {
  color: var(--textSecondary);
  font-size: 0.8125rem;
}

.details dd {
  font-weight: 600;
}

.field {
  display: grid;
  gap: 6px;
}

.field label {
  font-size: 0.875rem;
  font-weight: 600;
}

.field input,
.field select {
  width: 100%;
  min-height: 52px;
  padding: 0 16px;
  border: 1px solid var(--outline);
  border-radius: 12px;
  background: var(--background);
  color: inherit;
  font: inherit;
}

.field select {
  padding-right: 44px;
  appearance: none;
  background: conic-gradient(from -45deg at 50% 100%, var(--textSecondary) 90deg, transparent 0) no-repeat
    right 18px center / 12px 6px var(--background);
}

.field input[aria-invalid='true'] {
  border: 2px solid var(--errorText);
}

.field-error {
  color: var(--errorText);
  font-size: 0.8125rem;
}

.field-error:empty {
  display: none;
}

.field input::placeholder {
  color: var(--textSecondary);
}

.field .bank-code {
  padding-right: 4px;
  letter-spacing: -0.02em;
  text-transform: uppercase;
}

.details .note {
  font-weight: 400;
}

.legal {
  display: grid;
  gap: 8px;
  padding: 16px;
  border-radius: 16px;
  background: var(--surface);
}

.warning {
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--warningContainer);
  color: var(--warningText);
  font-size: 0.9375rem;
}

.footnote {
  text-align: center;
}

.notice {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
}

.notice svg {
  flex: none;
  padding: 11px;
  border-radius: 50%;
  background: var(--primaryContainer);
  fill: none;
  stroke: var(--primaryText);
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 2;
}

:target {
  scroll-margin-top: 16px;
}

@media (max-height: 700px) {
  h1 {
    font-size: 1.5rem;
  }

  .brand {
    --sunRadius: 36px;
    margin-bottom: 0;
    padding: 12px 16px;
  }
}
