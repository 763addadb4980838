import { findDrugs } from '@clinical-record/clinical/drugs';
import { resumeDraftOf } from '../../drafting/generate.ts';
import { UnreadableFile } from '../../models/index.ts';
import type { Attempt, Worker } from '../../platform/index.ts';
import type { Chart } from '../../record/chart.ts';
import {
  endTranscription,
  readRecording,
  setTranscriptionProgress,
  transcribeJob,
} from '../../record/recordings/index.ts';
import type { RecordServices } from '../../record/services.ts';

type Data = { recordingId: string };

/** The drugs likeliest to be spoken of. Only known names are taken, so no record text can steer the speech model. */
function drugsOf({ medicines, allergies }: Chart) {
  const inUse = medicines.filter(
    ({ status }) => status === 'current' || status === 'held',
  );
  const written = [
    ...inUse.map(({ name }) => name),
    ...allergies.map(({ substance }) => substance),
  ];
  return written
    .flatMap((text) => findDrugs(text, { loose: true }))
    .map(({ name }) => name);
}

const end = (
  { data: { recordingId }, inPractice }: Attempt<Data>,
  outcome: Parameters<typeof endTranscription>[2],
) =>
  inPractice(async (scope) => {
    if (await endTranscription(scope, recordingId, outcome))
      await resumeDraftOf(scope, recordingId);
  });

export const transcribeWorker: Worker<RecordServices, Data> = {
  job: transcribeJob,

  async run(attempt, { charts, models }) {
    const {
      data: { recordingId },
      inPractice,
      signal,
    } = attempt;
    const work = await inPractice(async (scope) => {
      const recording = await readRecording(scope, recordingId);
      if (recording?.state !== 'transcribing') return undefined;
      return {
        files: scope.files,
        chart: await charts.load(scope, recording.patientId),
      };
    });
    if (!work) return;
    try {
      const transcript = await models.transcribe(
        await work.files.read(recordingId),
        {
          medicines: drugsOf(work.chart),
          signal,
          onProgress: (share) =>
            inPractice((scope) =>
              setTranscriptionProgress(scope, recordingId, share),
            ),
        },
      );
      await end(attempt, { transcript });
    } catch (error) {
      if (!(error instanceof UnreadableFile)) throw error;
      await end(attempt, { reason: error.message });
    }
  },

  giveUp: (attempt) =>
    end(attempt, {
      reason:
        'The recording is safe, but transcribing it was interrupted. Try again.',
    }),
};
