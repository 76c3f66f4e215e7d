// A transaction's concurrent inserts, updates and notifications share one
// statement. Foreign keys are checked at its end, so their order is irrelevant.
import assert from 'node:assert/strict';
import type {
  Attributes,
  CreationAttributes,
  Model,
  ModelStatic,
  Transaction,
} from 'sequelize';
import type { Database } from '../database.ts';
import { batchTransactionCalls } from './batchTransactionCalls.ts';

type ValuesByColumn = Record<string, unknown>;

interface RowWrite {
  kind: 'insert' | 'update';
  table: string;
  row: ValuesByColumn;
}

interface Notification {
  kind: 'notification';
  channel: string;
  payload: string;
}

/** Writes of one kind, to the same columns of one table. */
interface WriteGroup extends Omit<RowWrite, 'row'> {
  columns: string[];
  rows: ValuesByColumn[];
}

function groupWrites(writes: RowWrite[]): WriteGroup[] {
  const groupsByKey = new Map<string, WriteGroup>();
  for (const { kind, table, row } of writes) {
    const columns = Object.keys(row).filter(
      column => kind === 'insert' || column !== 'id'
    );
    const key = [kind, table, ...columns].join();
    const group = groupsByKey.get(key) ?? { kind, table, columns, rows: [] };
    groupsByKey.set(key, group);
    group.rows.push(row);
  }
  return [...groupsByKey.values()];
}

function buildGroupSql(
  { kind, table, columns, rows }: WriteGroup,
  bindValue: (value: unknown) => string
): string {
  const inputSql = `json_populate_recordset(NULL::${table}, ${bindValue(JSON.stringify(rows))}) input`;
  const columnsSql = columns.map(column => `"${column}"`).join();
  const valuesSql = columns.map(column => `input."${column}"`).join();
  if (kind === 'insert') {
    return `INSERT INTO ${table} (${columnsSql}) SELECT ${valuesSql} FROM ${inputSql}`;
  }
  // The planner can't count the rows in JSON. Given the ids, it uses the index.
  return `UPDATE ${table} target SET (${columnsSql}) = ROW(${valuesSql}) FROM ${inputSql}
    WHERE target.id = input.id AND target.id = ANY(${bindValue(rows.map(row => row.id))})`;
}

// PostgreSQL would silently apply only one of a statement's updates to a row.
function assertDistinctUpdates(writes: RowWrite[]): void {
  const ids = writes
    .filter(({ kind }) => kind === 'update')
    .map(({ row }) => row.id);
  assert(
    new Set(ids).size === ids.length,
    'Concurrent updates have the same id'
  );
}

const addWrite = batchTransactionCalls(
  async (db, writes: (RowWrite | Notification)[], transaction) => {
    const rowWrites = writes.filter(write => write.kind !== 'notification');
    const notifications = writes.filter(write => write.kind === 'notification');
    assertDistinctUpdates(rowWrites);

    const bind: unknown[] = [
      notifications.map(({ channel }) => channel),
      notifications.map(({ payload }) => payload),
    ];
    const bindValue = (value: unknown) => `$${bind.push(value)}`;
    const clauses = groupWrites(rowWrites).map(
      (group, index) => `write_${index} AS (${buildGroupSql(group, bindValue)})`
    );
    const withSql = clauses.length > 0 ? `WITH ${clauses.join()}` : '';
    await db.selectRows(
      `${withSql} SELECT pg_notify(unnest($1::text[]), unnest($2::text[]))`,
      bind,
      transaction
    );
  }
);

function mapToColumns(
  model: ModelStatic<Model>,
  values: object
): ValuesByColumn {
  const attributes = model.getAttributes();
  const row: ValuesByColumn = {};
  for (const [name, value] of Object.entries(values)) {
    const column = attributes[name]?.field;
    if (column && value !== undefined) {
      row[column] = value;
    }
  }
  return row;
}

/** An omitted attribute gets its column's default, not the model's. */
export function insertRow<Row extends Model>(
  db: Database,
  model: ModelStatic<Row>,
  values: CreationAttributes<Row>,
  transaction: Transaction
): Promise<void> {
  const row = mapToColumns(model, values);
  return addWrite(
    db,
    { kind: 'insert', table: model.tableName, row },
    transaction
  );
}

/** Updates the row that has `values.id`. An omitted attribute keeps its value. */
export function updateRow<Row extends Model>(
  db: Database,
  model: ModelStatic<Row>,
  values: Partial<Attributes<Row>> & { id: string },
  transaction: Transaction
): Promise<void> {
  const row = mapToColumns(model, values);
  return addWrite(
    db,
    { kind: 'update', table: model.tableName, row },
    transaction
  );
}

export function notifyChannel(
  db: Database,
  channel: string,
  payload: string,
  transaction: Transaction
): Promise<void> {
  return addWrite(db, { kind: 'notification', channel, payload }, transaction);
}
