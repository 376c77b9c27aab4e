import { currencyDecimals } from '@giftshop/contract/money/format';
import { CellError, quoted } from './findings';

const plain = /^-?\d+(?:\.\d\d?)?$/;
const scientific = /^-?\d(?:[.,]\d+)?e[+-]?\d\d?$/i;
const decimal = /^(?:\d+[.,]?\d*|[.,]\d+)$/;
const grouped = /^([1-9]\d{0,2}([.,' ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;
const longest = 40;

/** Every number that the text can mean: "1.234" has two readings, "1.234,50" one. */
function readingsOf(text: string): number[] {
  if (plain.test(text)) return [Number(text) || 0];
  if (text.length > longest) return [];
  if (scientific.test(text)) return [Number(text.replace(',', '.')) || 0];
  const [, minus, digits = ''] =
    /^([-−–]?)\+?(.*)$/.exec(text.replace(/\s+/g, ' ').replaceAll('’', "'")) ?? [];
  const [, whole, , fraction = '0'] = grouped.exec(digits) ?? [];
  const readings = [
    ...(decimal.test(digits) ? [Number(digits.replace(',', '.'))] : []),
    ...(whole ? [Number(`${whole.replace(/\D/g, '')}.${fraction}`)] : []),
  ];
  return readings.map((value) => (minus ? -value : value) || 0);
}

function onlyReading(text: string, readings: number[], kind: string): number {
  const [value, other] = readings;
  if (value === undefined) throw new CellError(`${quoted(text)} is not ${kind}.`);
  if (other !== undefined)
    throw new CellError(
      `${quoted(text)} could mean ${value} or ${other}. Write it without a thousands separator.`,
    );
  return value;
}

export function wholeNumber(text: string, least = -Infinity, most = Infinity): number {
  const value = onlyReading(text, readingsOf(text).filter(Number.isInteger), 'a whole number');
  if (value < least || value > most)
    throw new CellError(`${quoted(text)} is not between ${least} and ${most}.`);
  return value;
}

export function share(text: string): number {
  const value = Number(text.replace(',', '.'));
  if (!(value >= 0 && value <= 1)) throw new CellError(`${quoted(text)} is not a number from 0 to 1.`);
  return value || 0;
}

const signOf = (currency: string, currencyDisplay: 'symbol' | 'narrowSymbol') =>
  new Intl.NumberFormat('en-CA', { style: 'currency', currency, currencyDisplay })
    .formatToParts(0)
    .find(({ type }) => type === 'currency')?.value;

/** Reads prices into minor units. Nothing is converted, so another currency's sign is an error. */
export function priceReader(currency: string): (text: string) => number {
  const signs = [currency, signOf(currency, 'symbol'), signOf(currency, 'narrowSymbol')];
  const unit = 10 ** currencyDecimals(currency);
  return (text) => {
    const [sign = ''] = text.length > longest ? [] : (/[a-z]{0,2}\p{Sc}|\b[A-Z]{3}\b/iu.exec(text) ?? []);
    const major = onlyReading(text, readingsOf(text.replace(sign, '').trim()), 'a price');
    if (sign && !signs.includes(sign.toUpperCase()))
      throw new CellError(`${quoted(text)} is not in ${currency}, the site's currency.`);
    const minor = Math.round(major * unit);
    // Spreadsheets write 19.99 as 19.989999999999998.
    if (Math.abs(major * unit - minor) > 1e-3) throw new CellError(`${quoted(text)} has too many decimals.`);
    if (minor < 0) throw new CellError(`${quoted(text)} is below 0.`);
    return minor;
  };
}
