const formats = new Map<string, { format: Intl.NumberFormat; decimals: number }>();

function currencyFormat(currency: string, locale: string) {
  const key = `${locale} ${currency}`;
  let known = formats.get(key);
  if (!known) {
    const format = new Intl.NumberFormat(locale, { style: 'currency', currency });
    known = { format, decimals: format.resolvedOptions().maximumFractionDigits ?? 2 };
    formats.set(key, known);
  }
  return known;
}

export const currencyDecimals = (currency: string) => currencyFormat(currency, 'en').decimals;

export const toMajorUnits = (minor: number, currency: string) => minor / 10 ** currencyDecimals(currency);

export const toMinorUnits = (major: number, currency: string) =>
  Math.round(major * 10 ** currencyDecimals(currency));

export function formatMoney(minor: number, site: { currency: string; locale: string }): string {
  return currencyFormat(site.currency, site.locale).format.format(toMajorUnits(minor, site.currency));
}
