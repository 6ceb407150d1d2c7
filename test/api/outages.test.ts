// A server process, or its database connections, killed in the middle of writes.
import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';
import { createClient } from '../support/client';
import { startServerProcess } from '../support/processes';
import { type Pupil, startStudyServer, type StudyServer } from '../support/study';

const ATTEMPTS = 120;
const DEVICES = 6;

// The witness is another server on the same database.
let witness: StudyServer;

beforeAll(async () => {
  witness = await startStudyServer();
});
afterAll(() => witness.stop());

async function startVictim() {
  const { databaseUrl } = witness.context.settings;
  const victim = await startServerProcess({
    DATABASE_URL: databaseUrl,
    DATABASE_POOL_SIZE: '4',
    PGAPPNAME: 'victim',
  });
  onTestFinished(victim.kill);
  return victim;
}

function createOutbox(pupil: Pupil) {
  const attempts = Array.from({ length: ATTEMPTS }, () => pupil.attempt());
  const acknowledged = new Set<string>();
  const statuses = new Set<number>();

  /** Sends each unacknowledged attempt once, several at a time. */
  async function flush(
    { url }: { url: string },
    onAcknowledged: (count: number) => unknown = () => undefined,
  ) {
    const queue = attempts.filter(({ id }) => !acknowledged.has(id)).values();
    const device = async () => {
      for (const attempt of queue) {
        const answer = await createClient(url, pupil.token)
          .post('/attempts', attempt)
          .catch(() => null);
        if (answer) statuses.add(answer.status);
        if (answer?.status === 200) await onAcknowledged(acknowledged.add(attempt.id).size);
      }
    };
    await Promise.all(Array.from({ length: DEVICES }, device));
  }

  const stored = async () => (await pupil.feed()).attempts.map(({ id }) => id).sort();
  return { flush, acknowledged, statuses, stored, all: attempts.map(({ id }) => id).sort() };
}

it('loses nothing acknowledged when the server is killed, and another stores the rest once', async () => {
  const outbox = createOutbox(await witness.addPupil());
  const victim = await startVictim();
  await outbox.flush(victim, (count) => count === 40 && victim.kill());
  expect(outbox.acknowledged.size).toBeLessThan(ATTEMPTS);
  expect(await outbox.stored()).toEqual(expect.arrayContaining([...outbox.acknowledged]));

  await outbox.flush(witness);
  expect(await outbox.stored()).toEqual(outbox.all);
});

it('loses nothing acknowledged when its database connections are cut, and recovers by itself', async () => {
  const outbox = createOutbox(await witness.addPupil());
  const victim = await startVictim();
  let cut = 0;
  await outbox.flush(victim, async (count) => {
    if (count % 20 !== 0) return;
    const { rows } = await witness.context.pool.query(
      `select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and application_name = 'victim'`,
    );
    cut += rows.length;
  });
  expect(cut).toBeGreaterThan(0);
  expect(await outbox.stored()).toEqual(expect.arrayContaining([...outbox.acknowledged]));

  await expect
    .poll(() => outbox.flush(victim).then(() => outbox.acknowledged.size), { timeout: 30_000 })
    .toBe(ATTEMPTS);
  expect(await outbox.stored()).toEqual(outbox.all);
  expect([...outbox.statuses].filter((status) => status !== 200 && status !== 503)).toEqual([]);
  expect(victim.isRunning()).toBe(true);
});
