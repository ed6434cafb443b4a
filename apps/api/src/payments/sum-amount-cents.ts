export function sumAmountCents(items: readonly { amountCents: number }[]): number {
  return items.reduce((totalCents, { amountCents }) => totalCents + amountCents, 0);
}
