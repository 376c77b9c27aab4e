import { tidyLine } from '@giftshop/contract/products/text';
import { headers, unguard, type Column } from './columns';
import { CellError, Findings, Rejected } from './findings';

export interface Row {
  /** As a spreadsheet counts them. */
  number: number;
  /** Those of the known columns only. */
  cells: string[];
}

/** A file's rows by product, and what was found wrong with them. */
export class Sheet {
  readonly columns = new Map<Column, { index: number; header: string }>();
  readonly products = new Map<string, Row[]>();
  readonly warnings = new Findings();
  readonly errors = new Findings();

  has = (column: Column) => this.columns.has(column);

  /** Empty for a blank cell, and undefined if the file lacks the column. */
  cell(row: Row, column: Column): string | undefined {
    const place = this.columns.get(column);
    return place && unguard(column, row.cells[place.index] ?? '');
  }

  line(row: Row, column: Column): string | undefined {
    const text = this.cell(row, column);
    return text && tidyLine(text);
  }

  /** Undefined if the file lacks the column or the cell is wrong, which is then reported. */
  read<Value>(row: Row, column: Column, parse: (text: string) => Value): Value | undefined {
    const text = this.cell(row, column);
    try {
      return text === undefined ? undefined : parse(text);
    } catch (error) {
      if (!(error instanceof CellError)) throw error;
      this.fail(row, column, error.message);
      return undefined;
    }
  }

  warn = (row: Row, column: Column, message: string) =>
    this.warnings.add(message, row.number, this.headerOf(column));

  fail = (row: Row, column: Column, message: string) =>
    this.errors.add(message, row.number, this.headerOf(column));

  /** For a fault after which reading on makes no sense. */
  giveUp(message: string, rowNumber?: number, header?: string): never {
    this.errors.add(message, rowNumber, header);
    throw new Rejected();
  }

  private headerOf = (column: Column) => this.columns.get(column)?.header ?? headers[column][0];
}
