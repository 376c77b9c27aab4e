import { toMinorUnits } from '../money/format';

const budgetPattern =
  /(?:^|\s)(?:under|below|less than|up to|unter|bis zu|bis)\s+[$£€]?\s?(\d{1,5}(?:[.,]\d{1,2})?)(?:\s?(?:[$£€]|dollars?|pounds?|euros?|eur))?(?=$|\s(?!(?:cm|mm|ml|in|inch|inches|years?|months?|names|jahren?|monaten?|namen)\b))/i;

/** Parts a search such as "mugs under $20" into its words and its highest price, in minor units. */
export function splitBudget(phrase: string, currency: string): { q: string; maxPrice?: number } {
  const amount = budgetPattern.exec(phrase)?.[1];
  if (!amount) return { q: phrase };
  return {
    q: phrase.replace(budgetPattern, '').trim(),
    maxPrice: toMinorUnits(Number(amount.replace(',', '.')), currency),
  };
}
