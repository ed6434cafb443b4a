.scrollArea {
  container: table / inline-size;
  overflow-x: auto;
}

.scrollArea:focus-visible {
  outline-offset: -3px;
}

.table {
  width: 100%;
  border-collapse: collapse;
}

.table th,
.table td {
  padding: 10px var(--space-md);
  text-align: start;
}

.table tr > :first-child {
  padding-left: 20px;
}

.table tr > :last-child {
  padding-right: 20px;
}

.table th {
  color: var(--color-text-secondary);
  font-size: 0.6875rem;
  font-weight: 600;
  letter-spacing: 0.06em;
  line-height: 2;
  text-transform: uppercase;
  white-space: nowrap;
}

.table tbody tr {
  position: relative;
  height: 52px;
  border-top: 1px solid var(--color-border);
}

.table [data-align='end'] {
  font-variant-numeric: tabular-nums;
  text-align: end;
  white-space: nowrap;
}

.table tr:has(.rowLink):hover {
  background: color-mix(in srgb, var(--color-primary-container) 45%, var(--color-background));
}

.rowLink {
  color: inherit;
  text-decoration: none;
}

.rowLink::after {
  content: '';
  position: absolute;
  inset: 0;
}

/* The delay prevents flicker when the response is fast. */
.pages[aria-busy='true'] {
  opacity: 0.6;
  transition: opacity 120ms 300ms;
}

.footer {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: var(--space-lg);
  padding: var(--space-md) 20px;
  border-top: 1px solid var(--color-border);
  color: var(--color-text-secondary);
  font-size: 0.8125rem;
}

@container table (width < 880px) {
  .table [data-optional='true'] {
    display: none;
  }
}
