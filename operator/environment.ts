import { formatIndiaTime } from '@tipahiya/domain/periods';
import type { OperatorContext } from '@tipahiya/functions/context';

export interface CommandEnvironment {
  connect(): OperatorContext;
  print(message: string): void;
  printTable(rows: object[], emptyMessage: string): void;
}

export function formatTime(time: number): string {
  return formatIndiaTime(time, 'yyyy-MM-dd HH:mm');
}
