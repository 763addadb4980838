import { correctSlip } from '@clinical-record/clinical/vocabulary';
import type { RecordHooks } from '../accounts/index.ts';
import { quotingWriter } from '../drafting/assignment.ts';
import { chatRoutes } from '../drafting/chat/routes.ts';
import { draftWorker } from '../drafting/generate.ts';
import { modelWriter } from '../drafting/model-writer/index.ts';
import { draftRoutes } from '../drafting/routes.ts';
import type { DraftingServices } from '../drafting/services.ts';
import { chatMessages, drafts } from '../drafting/tables.ts';
import { handOn } from '../escalation/escalations.ts';
import { escalationRoutes } from '../escalation/routes.ts';
import { escalations } from '../escalation/tables.ts';
import type { Models } from '../models/index.ts';
import type { Platform, Routes, Schedule, Worker } from '../platform/index.ts';
import { documents } from '../record/documents/tables.ts';
import { factRoutes } from '../record/fact-routes.ts';
import { recordings } from '../record/recordings/tables.ts';
import {
  indexProgress,
  queueReindexing,
  reindexWorker,
} from '../record/reindex.ts';
import { recordServices } from '../record/services.ts';
import { allergies, entries, patients } from '../record/tables.ts';
import { timelineRoutes } from '../record/timeline-routes.ts';
import { searchRoutes } from '../retrieval/routes.ts';
import { readDocumentWorker } from './documents/read.ts';
import { documentRoutes } from './documents/routes.ts';
import { entryRoutes } from './entry-routes.ts';
import { erasePerson, purgePatients } from './erase.ts';
import { exportRoutes } from './export-routes.ts';
import { patientRoutes } from './patient-routes.ts';
import { recordingRoutes } from './recordings/routes.ts';
import { transcribeWorker } from './recordings/transcribe.ts';
import { seedSandbox } from './sandbox/seed.ts';

const routes: Routes<DraftingServices> = {
  ...chatRoutes,
  ...documentRoutes,
  ...draftRoutes,
  ...entryRoutes,
  ...escalationRoutes,
  ...exportRoutes,
  ...factRoutes,
  ...patientRoutes,
  ...recordingRoutes,
  ...searchRoutes,
  ...timelineRoutes,
};

const workers: Worker<DraftingServices>[] = [
  draftWorker,
  readDocumentWorker,
  reindexWorker,
  transcribeWorker,
];

const findStaleIndexes = {
  name: 'find-stale-indexes',
  cron: '*/10 * * * *',
  run: queueReindexing,
};

const schedules: Schedule<DraftingServices>[] = [
  purgePatients,
  findStaleIndexes,
];

/** Everything above accounts, put together. `report` prints start-up progress. */
export async function openWorkflows(
  platform: Platform,
  models: Models,
  report: (line: string) => void,
) {
  const { settings } = platform;
  const services: DraftingServices = {
    ...recordServices(platform, models),
    writer: settings.writer ? modelWriter(settings.writer) : quotingWriter,
  };

  const hooks: RecordHooks = {
    handOn,
    erasePerson,
    forgetPractice(practiceId) {
      services.charts.forgetPractice(practiceId);
      services.directory.forget(practiceId);
    },
    exported: [
      patients,
      allergies,
      entries,
      drafts,
      escalations,
      chatMessages,
      documents,
      recordings,
    ],
    seedSandbox: (practiceId, adminId) =>
      seedSandbox(practiceId, adminId, services),
  };
  return {
    services,
    routes,
    workers,
    schedules,
    hooks,
    indexProgress: () => indexProgress(services),
    async started() {
      // Spares the first question the wait.
      setImmediate(correctSlip, 'hypertenshun');
      const { entries, waiting } = await indexProgress(services);
      if (waiting === 0) return;
      report(
        `Rebuilding the index of ${waiting} of ${entries} entries in the background. The record can be used meanwhile.`,
      );
      await platform.jobs.runNow(findStaleIndexes);
    },
  };
}
