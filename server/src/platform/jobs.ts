import { sql } from 'drizzle-orm';
import { fromDrizzle, PgBoss, type Job as QueuedJob } from 'pg-boss';
import type { Database, Db } from './database.ts';
import { AppError } from './errors.ts';
import {
  defineJob,
  type Attempt,
  type Job,
  type Schedule,
  type Worker,
} from './job.ts';
import type { Log } from './log.ts';
import type { InPractice } from './scope.ts';

export interface Envelope {
  name: string;
  practiceId: string;
  data: NonNullable<Job['data']>;
}

export interface Background<Services> {
  services: Services;
  workers: Worker<Services>[];
  schedules: Schedule<Services>[];
}

const abandoned = defineJob('abandoned', { retries: 10 });
/** A job whose process has been silent this long is tried again. */
const HEARTBEAT_SECONDS = 20;
const SHUTDOWN_GRACE_MS = 15_000;

export function createJobs(database: Database, log: Log, works: boolean) {
  const boss = new PgBoss({
    ...database.jobConnection,
    useListenNotify: works,
    supervise: works,
    schedule: works,
    superviseIntervalSeconds: 5,
    monitorIntervalSeconds: 5,
    maintenanceIntervalSeconds: 10 * 60,
  });
  boss.on('error', (err) => log.error({ err }, 'job queue error'));

  async function createQueue(job: Job, deadLetter?: string) {
    const options = {
      notify: true,
      heartbeatSeconds: HEARTBEAT_SECONDS,
      expireInSeconds: job.timeoutSeconds,
      retryLimit: job.retries,
      retryDelay: 1,
      retryBackoff: true,
      deleteAfterSeconds: 60,
      ...(deadLetter && { deadLetter }),
    };
    await boss.createQueue(job.name, options);
    await boss.updateQueue(job.name, options);
  }

  const work = (job: Job, run: (job: QueuedJob<Envelope>) => unknown) =>
    boss.work<Envelope>(
      job.name,
      {
        localConcurrency: job.concurrency,
        notifyPollingIntervalSeconds: 5,
      },
      async ([queued]) => {
        try {
          await run(queued!);
        } catch (err) {
          // What it was about has been deleted meanwhile.
          if (err instanceof AppError && err.code === 'not_found') return;
          log.error({ err, job: job.name, id: queued!.id }, 'job failed');
          // The queue would store the error's text, which may quote a record.
          throw 'failed';
        } finally {
          wake(job);
        }
      },
    );

  /** Without this, a worker sleeps between the jobs of a burst. */
  function wake({ name }: Job) {
    for (const worker of boss.getWipData())
      if (worker.name === name) boss.notifyWorker(worker.id);
  }

  return {
    /** Creates the queue's own tables. */
    install: () => boss.start(),

    async start<Services>(
      { services, workers, schedules }: Background<Services>,
      inPractice: InPractice,
    ) {
      await boss.start();
      await createQueue(abandoned);
      for (const { job } of workers) await createQueue(job, abandoned.name);
      for (const { name } of schedules) await createQueue(defineJob(name));
      // Fills pg-boss's queue cache, which it would otherwise read from outside
      // the sender's transaction: a deadlock on the embedded database.
      for (const { job } of workers)
        await boss.findJobs(job.name, { limit: 1 });
      if (!works) return;

      const attemptOf = ({
        data: envelope,
        signal,
      }: QueuedJob<Envelope>): Attempt<Envelope['data']> => ({
        ...envelope,
        signal,
        inPractice: (work) => inPractice(envelope.practiceId, work),
      });
      for (const worker of workers)
        await work(worker.job, (job) => worker.run(attemptOf(job), services));
      await work(abandoned, (queued) =>
        workers
          .find(({ job }) => job.name === queued.data.name)
          ?.giveUp?.(attemptOf(queued), services),
      );
      for (const schedule of schedules) {
        await work(defineJob(schedule.name), () => schedule.run(services));
        await boss.schedule(schedule.name, schedule.cron, null, {
          missed: 'once',
        });
      }
    },

    /** Each job ranks behind its own practice's backlog, so practices take turns. */
    async send(tx: Db, envelope: Envelope) {
      const { name, practiceId } = envelope;
      const { rows } = await tx.execute<{ priority: number }>(sql`
        select coalesce(min(priority) - 1, 0) as priority from pgboss.job
        where name = ${name} and group_id = ${practiceId} and state < 'completed'`);
      await boss.send(name, envelope, {
        db: fromDrizzle(tx, sql),
        group: { id: practiceId },
        priority: rows[0]!.priority,
      });
    },

    /** Runs scheduled work now, without waiting for it. */
    runNow: ({ name }: Pick<Schedule<never>, 'name'>) => boss.send(name),

    async discard(practiceId: string) {
      await database.db.execute(
        sql`delete from pgboss.job where data->>'practiceId' = ${practiceId}`,
      );
    },

    /** How many jobs each queue holds, by state. */
    async count() {
      const { rows } = await database.db.execute<{
        name: string;
        state: string;
        jobs: number;
      }>(
        sql`select name, state, count(*)::int as jobs from pgboss.job group by 1, 2`,
      );
      return rows;
    },

    stop: () => boss.stop({ timeout: SHUTDOWN_GRACE_MS }),
  };
}

export type Jobs = ReturnType<typeof createJobs>;
