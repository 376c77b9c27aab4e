import { add, addAll, emptySet, type Bitset } from '../snapshot/bitset';

/** The products that have a word in one place: a list while they are few, a bitset once that is smaller. */
export class Postings {
  count = 0;
  private last = -1;
  private list: number[] = [];
  set: Bitset | undefined;

  /** Products come in rising order. */
  note(product: number, size: number): void {
    if (product === this.last) return;
    this.last = product;
    this.count += 1;
    if (this.set) return add(this.set, product);
    if (this.list.push(product) * 64 < size) return;
    this.set = this.addTo(emptySet(size));
    this.list = [];
  }

  addTo(products: Bitset): Bitset {
    if (this.set) return addAll(products, this.set);
    for (const product of this.list) add(products, product);
    return products;
  }
}

/** The products that have any of these. Not to be changed: it may be the index's own set. */
export function productsOf(postings: Postings[], { nothing }: { nothing: Bitset }): Bitset {
  const used = postings.filter(({ count }) => count > 0);
  if (used.length === 0) return nothing;
  return (used.length === 1 && used[0]?.set) || used.reduce((set, next) => next.addTo(set), nothing.slice());
}
