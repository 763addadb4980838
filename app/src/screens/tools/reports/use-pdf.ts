import { useMutation } from '@tanstack/react-query';
import { t } from '@/localization';
import { usePatientId } from '@/navigation/routes';
import { call } from '@/services/api';
import { reportError } from '@/utils/crash-reports';
import type { pdf } from '@/utils/pdf/print';
import { printableRecord, printableReport } from './printable';

/** Makes a PDF of one report, or without `entryId` of the whole record. The server logs each export. */
export function usePdf(entryId?: string) {
  const id = usePatientId();
  return useMutation({
    async mutationFn(output: typeof pdf.save) {
      const record = await call('exportRecord', {
        params: { id },
        query: { entryId },
      });
      await output(
        entryId ? printableReport(record) : printableRecord(record),
      ).catch((error) => {
        reportError(error);
        throw new Error(t('reports.notMade'));
      });
    },
  });
}
