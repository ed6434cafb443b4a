/* A plate is black on white in both themes. */
.plate {
  display: inline-flex;
  gap: 6px;
  padding-right: 7px;
  overflow: hidden;
  border: 1px solid black;
  border-radius: 5px;
  background: white;
  color: black;
  font-size: 0.8125rem;
  font-variant-numeric: tabular-nums;
  font-weight: 700;
  line-height: 22px;
  vertical-align: middle;
  white-space: nowrap;
}

.plate::before {
  content: 'E' / '';
  padding: 11px 3px 0;
  background: var(--color-location);
  color: white;
  font-size: 7px;
  line-height: 1;
}
