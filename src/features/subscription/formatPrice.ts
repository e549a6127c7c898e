/** Formats `price` in the phone's own locale, as its store does. */
export function formatPrice(price: number, currencyCode: string): string {
  return price.toLocaleString(undefined, { style: 'currency', currency: currencyCode });
}
