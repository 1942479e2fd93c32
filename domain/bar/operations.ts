import { returns, type OperationTable } from '../operation';
import { shape } from '../schema';
import { settingsForm } from './forms';
import type { BarCard } from './records';

export type BarRefusal = 'unknown_seat' | 'seat_required';

export const barOperations = {
  /** The privacy policy and the terms must name the bar before anyone has signed up. */
  barCard: { access: 'anyone', input: shape({}), result: returns<BarCard>() },
  saveSettings: { access: 'admin', input: settingsForm, result: returns() },
} satisfies OperationTable;
