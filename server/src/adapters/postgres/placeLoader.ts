import sql from 'sql-template-tag';
import { calculateImportance } from '../../core/maps/places/placeSize';
import { listPlaceKeys } from '../../core/maps/places/searchKeys';
import type { PlaceRecord } from '../../ports/repositories/PlaceRepository';
import { runExclusively } from './migrations';
import { createQueryRunner, type QueryRunner } from './queryRunner';

const BATCH_SIZE = 10_000;

export interface PlaceSource {
  name: 'bundled' | 'imported';
  checksum: string;
  readPlaces(): PlaceRecord[];
}

async function insertPlaces(
  db: QueryRunner,
  source: string,
  places: PlaceRecord[],
  firstId: number,
): Promise<void> {
  const rows = places.map((place, index) => ({
    ...place,
    id: firstId + index,
    source,
    importance: calculateImportance(place),
  }));
  const keys = rows.flatMap((row) => listPlaceKeys(row).map((key) => ({ ...key, id: row.id })));
  await db.executeStatement(sql`
    WITH inserted AS (
      INSERT INTO places SELECT * FROM json_populate_recordset(NULL::places, ${JSON.stringify(rows)})
      RETURNING *)
    INSERT INTO place_keys
      (place_id, source, spelling_key, phonetic_key, name_type, kind, importance, lat, lng)
    SELECT id, source, "spellingKey", "phoneticKey", "nameType", kind, importance, lat, lng
    FROM json_to_recordset(${JSON.stringify(keys)})
      AS keys (id integer, "spellingKey" text, "phoneticKey" text, "nameType" text)
    JOIN inserted USING (id)
    ORDER BY "spellingKey" COLLATE "C"`);
}

/** Until the commit, searches see the previous rows. An error closes the connection before it. */
async function replacePlaces(db: QueryRunner, source: PlaceSource): Promise<void> {
  const places = source.readPlaces();
  await db.executeStatement(sql`BEGIN`);
  await db.executeStatement(sql`DELETE FROM place_keys WHERE source = ${source.name}`);
  await db.executeStatement(sql`DELETE FROM places WHERE source = ${source.name}`);
  const { firstId } = await db.queryRow<{ firstId: number }>(
    sql`SELECT coalesce(max(id), 0) + 1 AS first_id FROM places`,
  );
  for (let offset = 0; offset < places.length; offset += BATCH_SIZE) {
    await insertPlaces(
      db,
      source.name,
      places.slice(offset, offset + BATCH_SIZE),
      firstId + offset,
    );
  }
  await db.executeStatement(sql`
    INSERT INTO place_sources (name, checksum) VALUES (${source.name}, ${source.checksum})
    ON CONFLICT (name) DO UPDATE SET checksum = excluded.checksum`);
  await db.executeStatement(sql`ANALYZE places, place_keys`);
  await db.executeStatement(sql`COMMIT`);
}

/** Loads each source whose checksum has changed. Several instances can call it at once. */
export function loadPlaceSources(databaseUrl: string, sources: PlaceSource[]): Promise<void> {
  return runExclusively(databaseUrl, 'places', async (client) => {
    const db = createQueryRunner(client);
    const loadedChecksums = await db.queryValues<string>(sql`SELECT checksum FROM place_sources`);
    for (const source of sources) {
      if (!loadedChecksums.includes(source.checksum)) await replacePlaces(db, source);
    }
  });
}
