import { slipsAllowed, slipsBetween, soundOf } from './typos';
import { isProminent, type Word, type WordIndex } from './word-index';

/** "king" is no slip for "ring", nor "light" for "night": in so short a word a wrong letter usually makes another word. */
function isAnotherWord(typed: string, spelling: string): boolean {
  if (typed.length === 4)
    return typed[0] !== spelling[0] || [...typed].some((letter) => !spelling.includes(letter));
  return typed.length === 5 && typed.slice(1) === spelling.slice(1);
}

const sortedLetters = (spelling: string) => [...spelling].sort().join('');

/** A real word is nearly always meant: "witch" is not "with". But "angle" is "angel", and "pendent" "pendant". */
function isConfusedWith(typed: string, { spelling, term }: Word, sameSound: boolean): boolean {
  if (!isProminent(term) || typed.length < 5 || slipsBetween(typed, spelling) > 1) return false;
  return sortedLetters(typed) === sortedLetters(spelling) || (sameSound && typed.length > 6);
}

/** The likeliest word that was meant. One that sounds the same may be further off; one in titles is preferred. */
export function correctionOf(index: WordIndex, text: string): { word: Word; slips: number } | undefined {
  const typed = index.reader.spellingOf(text);
  const allowed = slipsAllowed(typed);
  if (allowed === 0 || /\d/.test(typed)) return undefined;
  const soundAlikes = new Set(index.bySound.get(soundOf(typed)));
  // The library counts a swap as two edits.
  const lookAlikes = [...index.bySpelling.fuzzyGet(typed, 2).values()].map(([word]) => word);
  const isReal = index.reader.isInDictionary(text);
  let best: { word: Word; slips: number; cost: number } | undefined;
  for (const word of [...soundAlikes, ...lookAlikes]) {
    const slips = slipsBetween(typed, word.spelling);
    const sameSound = soundAlikes.has(word);
    const sameStart = typed[0] === word.spelling[0];
    if (slips > allowed + (sameSound && typed.length >= 6 ? 1 : 0)) continue;
    if (!sameSound && isAnotherWord(typed, word.spelling)) continue;
    if (isReal && !isConfusedWith(typed, word, sameSound)) continue;
    const { title, labels, anywhere } = word.term;
    const commonness = Math.log1p(title.count * 10 + labels.count + anywhere.count / 10) / 100;
    const cost =
      slips -
      commonness +
      (sameSound ? 0 : 0.4) +
      (sameStart ? 0 : 0.2) +
      (isProminent(word.term) ? 0 : 0.7) +
      (word.isUsed ? 0 : 0.01);
    if (!best || cost < best.cost) best = { word, slips, cost };
  }
  return best;
}
