import type { CellReader } from './numbers';
import type { Column, ColumnField, ProblemCode, Remark, Sheet } from './types';
import { excerpt, isFilled, isFormulaError, NO_RESULT } from './words';

export interface Cell {
  column: Column;
  text: string;
}

type Remarks = Pick<Sheet, 'problems' | 'adjustments'>;

/** One row's filled cells. Reading a cell notes whatever was wrong with it, by row and column. */
export class Row {
  readonly number: number;
  readonly columns: Column[];
  /** What stands in the columns that are left out. */
  readonly unread: string[];
  /** The last caption above it that names a size. */
  readonly sizeCaption: string;
  private readonly cells: Cell[] = [];
  private readonly remarks: Remarks;

  constructor(number: number, texts: string[], columns: Column[], sizeCaption: string, remarks: Remarks) {
    this.number = number;
    this.remarks = remarks;
    this.columns = columns;
    this.sizeCaption = sizeCaption;
    this.unread = texts.filter((text, index) => text && columns[index]?.field === null);
    columns.forEach((column, index) => {
      const cell = { column, text: texts[index] ?? '' };
      if (!column.field || !isFilled(cell.text)) return;
      if (cell.text === NO_RESULT) this.report({ column, text: '' }, 'no_result');
      else if (isFormulaError(cell.text)) this.report(cell, 'formula_error');
      this.cells.push(cell);
    });
  }

  cellsOf(field: ColumnField): Cell[] {
    return this.cells.filter(({ column }) => column.field === field);
  }

  valueOf<Value>(field: ColumnField, reader: CellReader<Value>): Value | undefined {
    const [cell] = this.cellsOf(field);
    return cell && this.read(cell, reader);
  }

  read<Value>(cell: Cell, reader: CellReader<Value>): Value | undefined {
    if (isFormulaError(cell.text)) return undefined;
    const { value, problem, adjusted, details } = reader(cell.text);
    if (problem) this.report(cell, problem, details);
    if (adjusted)
      this.remarks.adjustments.push({ code: adjusted, ...this.placeOf(cell), ...(details && { details }) });
    return value;
  }

  report(cell: Cell, code: ProblemCode, details?: Remark['details']): void {
    this.remarks.problems.push({ code, ...this.placeOf(cell), ...(details && { details }) });
  }

  private placeOf({ column, text }: Cell) {
    return { row: this.number, column: column.heading, value: excerpt(text) };
  }
}
