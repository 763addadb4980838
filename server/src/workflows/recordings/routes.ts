import { audit } from '../../accounts/index.ts';
import type { Routes } from '../../platform/index.ts';
import { findPatient } from '../../record/patients.ts';
import {
  findRecording,
  insertRecording,
} from '../../record/recordings/index.ts';
import type { RecordServices } from '../../record/services.ts';
import { refuseUpload } from '../refuse-upload.ts';

export const recordingRoutes: Routes<RecordServices> = {
  async uploadRecording({ form, file, caller, inPractice }, { models }) {
    const { seconds } = await models
      .inspectRecording(file.bytes)
      .catch(refuseUpload);
    return inPractice(async (scope) => {
      const { id: patientId } = await findPatient(scope, form.patientId);
      const fields = {
        ...form,
        durationSec: Math.round(seconds),
        createdBy: caller.userId,
      };
      const recording = await insertRecording(scope, fields, file.bytes);
      await audit(scope, 'recording.uploaded', {
        patientId,
        subjectId: recording.id,
      });
      return recording;
    });
  },

  getRecording: ({ params, inPractice }) =>
    inPractice(async (scope) => {
      const recording = await findRecording(scope, params.id);
      await findPatient(scope, recording.patientId);
      return recording;
    }),
};
