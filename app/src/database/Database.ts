export type SqlValue = string | number | null;

/** The part of expo-sqlite's connection that the app uses. */
export interface Database {
  execAsync: (sql: string) => Promise<void>;
  runAsync: (sql: string, parameters: SqlValue[]) => Promise<unknown>;
  getAllAsync: <Row>(sql: string, parameters: SqlValue[]) => Promise<Row[]>;
}

export function observeWrites(database: Database, onWrite: () => void): Database {
  return {
    execAsync: (sql) => database.execAsync(sql),
    getAllAsync: (sql, parameters) => database.getAllAsync(sql, parameters),
    runAsync: (sql, parameters) => database.runAsync(sql, parameters).then(onWrite),
  };
}
