import type { Shelf } from '../snapshot/shelf';
import { derived } from '../snapshot/work';
import { cardOf } from './cards';

const firstBytes = 2 ** 16;
/** About 45,000 cards. A store that is full starts again. */
const maxBytes = 2 ** 25;

/**
 * The JSON of the cards written so far, each behind a comma. Writing 24 cards takes longer than finding them, and
 * most are soon on another page. They lie in one buffer, which gives the garbage collector nothing to follow.
 */
class CardStore {
  private bytes = Buffer.alloc(firstBytes);
  private used = 0;
  /** Style n is from `spans[2n]` up to `spans[2n + 1]`, which is 0 until it is written. */
  private spans: Int32Array;

  constructor(private shelf: Shelf) {
    this.spans = new Int32Array(shelf.catalogue.owners.length * 2);
  }

  /** The view stays valid, since bytes are never written over. */
  jsonOf(style: number): Uint8Array {
    if (!this.spans[style * 2 + 1]) this.write(style);
    const start = this.spans[style * 2] ?? 0;
    return new Uint8Array(this.bytes.buffer, start, (this.spans[style * 2 + 1] ?? 0) - start);
  }

  private write(style: number) {
    const json = `,${JSON.stringify(cardOf(this.shelf, style))}`;
    this.makeRoom(Buffer.byteLength(json));
    this.spans[style * 2] = this.used;
    this.used += this.bytes.write(json, this.used);
    this.spans[style * 2 + 1] = this.used;
  }

  private makeRoom(length: number) {
    if (this.used + length <= this.bytes.length) return;
    if (this.used + length > maxBytes) {
      this.used = 0;
      this.spans.fill(0);
    }
    const bytes = Buffer.alloc(Math.max(length, Math.min(maxBytes, (this.used + length) * 2)));
    this.bytes.copy(bytes, 0, 0, this.used);
    this.bytes = bytes;
  }
}

export const cardStoreOf = derived((shelf: Shelf) => new CardStore(shelf));
