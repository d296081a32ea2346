/** SQL as the database's owner, through psql, so the URL resolves exactly as it does for the server. */
import { execFileSync } from 'node:child_process';

/** Referenced in SQL as `:'name'`, which psql quotes. */
type SqlVariables = Record<string, string | number>;

const MAX_OUTPUT_BYTES = 512 * 1024 * 1024;

export class Database {
  constructor(readonly url: string) {}

  executeSql(sql: string, variables: SqlVariables = {}): string {
    const assignments = Object.entries(variables).map(([name, value]) => `--set=${name}=${value}`);
    return execFileSync(
      'psql',
      ['--no-psqlrc', '-qAt', '--set=ON_ERROR_STOP=1', ...assignments, this.url],
      { input: sql, encoding: 'utf8', stdio: 'pipe', maxBuffer: MAX_OUTPUT_BYTES },
    ).trim();
  }

  /** `query` is one SELECT, or one statement with RETURNING, without a semicolon. */
  queryRows<Row = Record<string, unknown>>(query: string, variables?: SqlVariables): Row[] {
    const sql = `WITH result AS (${query}) SELECT coalesce(json_agg(result), '[]') FROM result`;
    return JSON.parse(this.executeSql(sql, variables));
  }

  dumpData(): string {
    return execFileSync('pg_dump', ['--data-only', this.url], {
      encoding: 'utf8',
      stdio: 'pipe',
      maxBuffer: MAX_OUTPUT_BYTES,
    });
  }
}
