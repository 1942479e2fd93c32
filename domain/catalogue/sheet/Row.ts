import type { CellReader } from './numbers';
import type { Column, ColumnField, ProblemCode, Sheet } from './types';
import { isBlank, tidy } from './words';

const QUOTED_LENGTH = 40;

export function excerpt(text: string): string {
  const letters = Array.from(tidy(text));
  return letters.slice(0, QUOTED_LENGTH).join('') + (letters.length > QUOTED_LENGTH ? '…' : '');
}

export interface Cell {
  column: Column;
  text: string;
}

type Remarks = Pick<Sheet, 'problems' | 'adjustments'>;

/** One row's filled cells. Reading a cell notes whatever was wrong with it, by row and column. */
export class Row {
  readonly number: number;
  private readonly cells: Cell[];
  private readonly remarks: Remarks;

  constructor(number: number, texts: string[], columns: Column[], remarks: Remarks) {
    this.number = number;
    this.remarks = remarks;
    this.cells = columns
      .map((column, index) => ({ column, text: texts[index] ?? '' }))
      .filter(({ column, text }) => column.field && text && !isBlank(text));
  }

  cellsOf(field: ColumnField): Cell[] {
    return this.cells.filter(({ column }) => column.field === field);
  }

  valueOf<Value>(field: ColumnField, reader: CellReader<Value>): Value | undefined {
    const [cell] = this.cellsOf(field);
    return cell && this.read(cell, reader);
  }

  read<Value>(cell: Cell, reader: CellReader<Value>): Value | undefined {
    const reading = reader(cell.text);
    if (!reading) return undefined;
    if ('problem' in reading) return void this.report(cell, reading.problem, reading.details);
    if (reading.adjusted) {
      const details = { result: Number(reading.value) };
      this.remarks.adjustments.push({ code: reading.adjusted, ...this.placeOf(cell), details });
    }
    return reading.value;
  }

  report(cell: Cell, code: ProblemCode, details?: Record<string, number>): void {
    this.remarks.problems.push({ code, ...this.placeOf(cell), ...(details && { details }) });
  }

  private placeOf({ column, text }: Cell) {
    return { row: this.number, column: column.heading, value: excerpt(text) };
  }
}
