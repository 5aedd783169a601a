import type { SqlExecutor, SqlValue } from './types';

/** Well below SQLite's limit of 32,766; larger statements take longer to compile than they save. */
const MAX_PARAMETERS_PER_STATEMENT = 4000;

/** Inserts with multi-row statements. `table` and `columns` must not come from input. */
export async function insertRows<Column extends string>(
  executor: SqlExecutor,
  table: string,
  columns: readonly Column[],
  rows: readonly Record<NoInfer<Column>, SqlValue | boolean>[],
): Promise<void> {
  const columnList = quoteColumns(columns);
  const rowPlaceholders = `(${columns.map(() => '?').join(', ')})`;
  const batchSize = Math.floor(MAX_PARAMETERS_PER_STATEMENT / columns.length);

  for (let startIndex = 0; startIndex < rows.length; startIndex += batchSize) {
    const batch = rows.slice(startIndex, startIndex + batchSize);
    await executor.runStatement(
      `INSERT INTO ${table} (${columnList}) VALUES ${batch.map(() => rowPlaceholders).join(', ')}`,
      batch.flatMap((row) => columns.map((column) => toSqlValue(row[column]))),
    );
  }
}

/** Quotes each name, because "order" is a keyword. */
export function quoteColumns(columns: readonly string[]): string {
  return columns.map((column) => `"${column}"`).join(', ');
}

function toSqlValue(value: SqlValue | boolean): SqlValue {
  return typeof value === 'boolean' ? Number(value) : value;
}
