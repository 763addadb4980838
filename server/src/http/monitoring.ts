import { sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import { z } from 'zod';
import { admitOperator } from '../accounts/admit.ts';
import type { Platform } from '../platform/index.ts';

export type IndexProgress = () => Promise<{ entries: number; waiting: number }>;

/** Requests are logged and counted by route pattern: never by address, query or body. */
export function registerMonitoring(
  app: FastifyInstance,
  platform: Platform,
  indexProgress: IndexProgress,
) {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  const durations = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Time taken to answer a request',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.01, 0.025, 0.05, 0.1, 0.25, 0.5, 1, 2.5, 10, 60],
    registers: [registry],
  });
  new Gauge({
    name: 'jobs',
    help: 'Background jobs by queue and state',
    labelNames: ['queue', 'state'],
    registers: [registry],
    async collect() {
      const counts = await platform.jobs.count();
      this.reset();
      for (const { name, state, jobs } of counts)
        this.set({ queue: name, state }, jobs);
    },
  });
  new Gauge({
    name: 'indexed_entries',
    help: 'Entries whose index is current, or waits to be rebuilt or embedded',
    labelNames: ['state'],
    registers: [registry],
    async collect() {
      const { entries, waiting } = await indexProgress();
      this.set({ state: 'current' }, entries - waiting);
      this.set({ state: 'waiting' }, waiting);
    },
  });

  app.addHook('onResponse', async (request, { statusCode, elapsedTime }) => {
    const route = request.routeOptions.url ?? 'unknown';
    const labels = { method: request.method, route, status: statusCode };
    durations.observe(labels, elapsedTime / 1000);
    request.log.info({ ...labels, ms: Math.round(elapsedTime) }, 'request');
  });

  app.get(
    '/health',
    {
      config: { rateLimit: false },
      schema: {
        summary: '200 once the models are loaded, while the database answers',
        security: [],
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    async () => {
      await platform.db.execute(sql`select 1`);
      return { status: 'ok' };
    },
  );

  app.get(
    '/metrics',
    { schema: { summary: 'Prometheus metrics', security: [{ operator: [] }] } },
    async (request, reply) => {
      admitOperator(platform, request.headers.authorization);
      return reply.type(registry.contentType).send(await registry.metrics());
    },
  );
}
