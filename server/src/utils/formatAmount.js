/** Returns `$2,500` or `$25.50`. */
export function formatAmount(amountCents) {
  const options = { style: 'currency', currency: 'USD', trailingZeroDisplay: 'stripIfInteger' };
  return (amountCents / 100).toLocaleString('en-US', options);
}
