import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { ApiClient } from '@ghatline/domain/contract/apiClient';
import type { QueryRunner } from '@ghatline/server/adapters/postgres/queryRunner';
import sql from 'sql-template-tag';
import { waitUntil } from '../support/waitUntil';

const WRITER_COUNT = 4;
const RETRY_DELAY_MS = 50;
const JOB_RECOVERY_TIMEOUT_MS = 90_000;

/**
 * Posts announcements without a pause, and retries each with its id until it is acknowledged. One
 * announcement takes the club's lock, and writes an audit entry, a notification and a push job.
 */
export function startWriteLoad(api: ApiClient, clubId: string) {
  const acknowledgedIds: string[] = [];
  /** `status` is undefined for a request that got no response. */
  const failures: { status?: number; durationMs: number }[] = [];
  let isFinishing = false;
  let isAborted = false;

  async function postAnnouncement(id: string) {
    while (!isAborted) {
      const startMs = performance.now();
      try {
        await api.createAnnouncement({ clubId, id, text: id });
        return acknowledgedIds.push(id);
      } catch ({ status }) {
        failures.push({ status, durationMs: performance.now() - startMs });
        await sleep(RETRY_DELAY_MS);
      }
    }
  }

  const writers = Array.from({ length: WRITER_COUNT }, async () => {
    while (!isFinishing && !isAborted) await postAnnouncement(randomUUID());
  });

  return {
    failures,
    abortWriters: () => void (isAborted = true),

    waitForWrites(writeCount = 20) {
      const expectedCount = acknowledgedIds.length + writeCount;
      return waitUntil(() => acknowledgedIds.length >= expectedCount, 60_000);
    },

    /** Ends the load, and asserts that each acknowledged write had each of its effects once. */
    async assertAppliedOnce(db: QueryRunner) {
      isFinishing = true;
      await Promise.all(writers);
      const pendingJobs = sql`SELECT FROM graphile_worker.jobs WHERE task_identifier = 'sendPush'`;
      await waitUntil(
        async () => (await db.executeStatement(pendingJobs)) === 0,
        JOB_RECOVERY_TIMEOUT_MS,
      );

      const path = `/club/${clubId}/announcements`;
      for (const statement of [
        sql`SELECT text FROM announcements WHERE club_id = ${clubId}`,
        sql`SELECT body FROM notifications WHERE path = ${path}`,
        sql`SELECT body FROM pushes WHERE path = ${path}`,
      ]) {
        const storedIds = await db.queryValues<string>(statement);
        assert.equal(storedIds.length, acknowledgedIds.length, statement.text);
        assert.deepEqual(storedIds.toSorted(), acknowledgedIds.toSorted());
      }
      const auditEntryCount = await db.executeStatement(
        sql`SELECT FROM audit_entries WHERE club_id = ${clubId} AND action = 'announcement_posted'`,
      );
      assert.equal(auditEntryCount, acknowledgedIds.length);
      return acknowledgedIds.length;
    },
  };
}
