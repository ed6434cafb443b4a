.logo {
  display: flex;
  align-items: center;
  gap: 10px;
  font-size: 0.75rem;
  line-height: 1.15;
}

.logo img {
  border-radius: 10px;
  box-shadow: 0 0 0 1px color-mix(in srgb, var(--color-secondary) 45%, transparent);
}

.logo strong {
  display: block;
  font-size: 1.1875rem;
  font-weight: 700;
  letter-spacing: -0.03em;
}
