import { returns, type OperationTable } from '../operation';
import { settingsForm } from './forms';

export type BarRefusal = 'unknown_seat' | 'seat_required';

export const barOperations = {
  saveSettings: { access: 'admin', input: settingsForm, result: returns() },
} satisfies OperationTable;
