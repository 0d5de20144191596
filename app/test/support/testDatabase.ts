import SqliteConnection from 'better-sqlite3';

import type { Database, SqlValue } from '../../src/database/Database';

/** Turns a synchronous failure into a rejection, as expo-sqlite reports it. */
function runAsynchronously<Result>(runStatement: () => Result): Promise<Result> {
  return Promise.resolve().then(runStatement);
}

/** Real SQLite behind expo-sqlite's interface. */
export function openTestDatabase(filename = ':memory:'): Database {
  const connection = new SqliteConnection(filename);
  // better-sqlite3 enables foreign keys and expo-sqlite does not, which would hide a missing PRAGMA.
  connection.pragma('foreign_keys = OFF');
  return {
    execAsync: (sql) => runAsynchronously(() => void connection.exec(sql)),
    runAsync: (sql, parameters) => runAsynchronously(() => connection.prepare(sql).run(parameters)),
    getAllAsync: <Row>(sql: string, parameters: SqlValue[]) =>
      runAsynchronously(() => connection.prepare<SqlValue[], Row>(sql).all(...parameters)),
  };
}
