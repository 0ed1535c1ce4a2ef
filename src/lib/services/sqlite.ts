export type SqlValue = string | number | null | Uint8Array;

export interface SqliteConnection {
  /** Runs one or more statements without parameters. */
  exec(sql: string): Promise<void>;
  run(sql: string, parameters?: SqlValue[]): Promise<void>;
  getAll<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

export interface SqliteService {
  openDatabase(name: string): Promise<SqliteConnection>;
  deleteDatabase(name: string): Promise<void>;
}
