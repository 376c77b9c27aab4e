const mostListed = 100;

/** Says what is wrong with a cell. Whoever reads the cell adds where it is. */
export class CellError extends Error {}

/** Stops an import whose findings hold an error. */
export class Rejected extends Error {}

export const quoted = (text: string) => `"${text.length > 60 ? `${text.slice(0, 60)}…` : text}"`;

/** Messages for the operator. However many there are, only the first are kept. */
export class Findings {
  private readonly listed: { row: number; text: string }[] = [];
  count = 0;

  add(message: string, row = 0, column?: string) {
    const place = row ? `Row ${row}${column ? `, column "${column}"` : ''}: ` : '';
    if (++this.count <= mostListed) this.listed.push({ row, text: place + message });
  }

  list(): string[] {
    const more = this.count - this.listed.length;
    const texts = this.listed.sort((a, b) => a.row - b.row).map(({ text }) => text);
    return more > 0 ? [...texts, `… and ${more.toLocaleString('en')} more.`] : texts;
  }
}
