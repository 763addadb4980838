import { limits } from '@clinical-record/contract';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { List } from '@/components/List';
import { SearchBox } from '@/components/SearchBox';
import { Stack } from '@/components/Stack';
import { EmptyState } from '@/components/States';
import { space } from '@/constants/theme';
import { usePatientId } from '@/navigation/routes';
import { useDocuments, useDocumentUploads } from '@/services/documents';
import { useDebounced } from '@/utils/use-debounced';
import { DocumentCard } from './DocumentCard';
import { SearchResults } from './SearchResults';
import { UploadButton } from './UploadButton';
import { UploadCard } from './UploadCard';

const SEARCH_PAUSE_MS = 400;

export function DocumentsScreen() {
  const { t } = useTranslation();
  const patientId = usePatientId();
  const documents = useDocuments(patientId);
  const uploads = useDocumentUploads().filter(
    (upload) => upload.patientId === patientId,
  );
  const [typed, setTyped] = useState('');
  const search = useDebounced(typed.trim(), SEARCH_PAUSE_MS);

  const header = (
    <Stack gap="sm">
      <UploadButton />
      {uploads.map((upload) => (
        <UploadCard key={upload.id} upload={upload} />
      ))}
    </Stack>
  );

  return (
    <>
      <Stack
        style={{
          paddingHorizontal: space.lg,
          paddingTop: space.md,
          paddingBottom: space.xs,
        }}
      >
        <SearchBox
          label={t('documents.search')}
          maxLength={limits.questionChars}
          value={typed}
          onChangeText={setTyped}
        />
      </Stack>
      {typed && search ? (
        <SearchResults key={search} search={search} />
      ) : (
        <List
          query={documents}
          header={header}
          row={(document) => <DocumentCard document={document} />}
          empty={
            uploads.length > 0 ? (
              <Stack />
            ) : (
              <EmptyState icon={Paperclip} message={t('documents.empty')} />
            )
          }
        />
      )}
    </>
  );
}
