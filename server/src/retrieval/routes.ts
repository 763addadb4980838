import { audit } from '../accounts/index.ts';
import type { Routes } from '../platform/index.ts';
import type { RecordServices } from '../record/services.ts';
import { search } from './search.ts';

export const searchRoutes: Routes<RecordServices> = {
  async search({ query: { patientId, q }, inPractice }, { charts, models }) {
    const chart = await inPractice(async (scope) => {
      await audit(scope, 'record.searched', { patientId });
      return charts.load(scope, patientId);
    });
    const best = await search(chart, q, models);
    return {
      items: best.map(({ passage: { id, entry, ...passage } }) => ({
        ...passage,
        chunkId: id,
        entryId: entry.id,
        documentId: entry.documentId,
        title: entry.title,
        date: entry.date,
      })),
    };
  },
};
