/** Multiplies a client's only entries in SQL; the API would take minutes for ten years of them. */
import type { Database } from './database';

const EMOTIONS = ['joy', 'anxiety', 'joy', 'sadness', 'anxiety', 'indifference', 'anger'];

// Each copy keeps every column of the original, its ciphertext included, except those listed.
const COPY_CHECK_INS_SQL = `
  INSERT INTO check_ins
  SELECT copy.* FROM check_ins AS original, generate_series(1, :rowCount - 1) AS row_index,
    jsonb_populate_record(original, jsonb_build_object(
      'id', gen_random_uuid(),
      'day', original.day - row_index,
      'emotion', :'emotions'::jsonb ->> (row_index * 5 + row_index / 7) % 7,
      'intensity', 1 + row_index * 3 % 5,
      'updated_at', original.updated_at - row_index * interval '24 hours'
    )) AS copy
  WHERE original.client_id = :'clientId'`;

const COPY_THOUGHT_LOGS_SQL = `
  INSERT INTO thought_logs
  SELECT copy.* FROM thought_logs AS original, generate_series(1, :rowCount - 1) AS row_index,
    jsonb_populate_record(original, jsonb_build_object(
      'id', gen_random_uuid(),
      'day', original.day - row_index / 2,
      'occurred_at', original.occurred_at - row_index / 2 * interval '24 hours'
    )) AS copy
  WHERE original.client_id = :'clientId'`;

export function copyEntriesToPastDays(
  database: Database,
  clientId: string,
  checkInCount: number,
  thoughtLogCount: number,
): void {
  const emotions = JSON.stringify(EMOTIONS);
  database.executeSql(COPY_CHECK_INS_SQL, { clientId, emotions, rowCount: checkInCount });
  database.executeSql(COPY_THOUGHT_LOGS_SQL, { clientId, rowCount: thoughtLogCount });
}
