import type { Document } from '@clinical-record/contract';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { PatientHeader } from '@/components/record/PatientHeader';
import { Body, Screen } from '@/components/Screen';
import { Row } from '@/components/Stack';
import { Unloaded } from '@/components/States';
import { Text } from '@/components/Text';
import {
  useStack,
  type ScreenProps,
  type StackRoutes,
} from '@/navigation/routes';
import { useRead } from '@/services/hooks';
import { DateQuestion } from './DateQuestion';
import { PageImage } from './PageImage';
import { Passage } from './Passage';

export function DocumentScreen({ route: { params } }: ScreenProps<'Document'>) {
  const query = useRead('getDocument', { params: { id: params.documentId } });
  return (
    <Screen grouped header={<PatientHeader title={query.data?.fileName} />}>
      {query.data ? (
        <Pages document={query.data} found={params.found} />
      ) : (
        <Unloaded query={query} />
      )}
    </Screen>
  );
}

function Pages({
  document,
  found,
}: {
  document: Document;
  found: StackRoutes['Document']['found'];
}) {
  const { t } = useTranslation();
  const stack = useStack();
  const [page, setPage] = useState(found?.page ?? 1);
  const [zoomed, setZoomed] = useState(false);
  const { id, patientId, entryId, pageCount, unreadPages, state, reason } =
    document;
  const label = t('documents.viewer.page', { page, pages: pageCount });
  const turn = (by: number) => {
    const disabled = page + by < 1 || page + by > pageCount;
    return {
      disabled,
      tone: disabled ? 'muted' : 'accent',
      onPress: () => setPage(page + by),
    } as const;
  };

  const footer = (
    <Row>
      <IconButton
        icon={ChevronLeft}
        label={t('documents.viewer.previous')}
        {...turn(-1)}
      />
      <Text role="status" variant="strong" centered style={{ flex: 1 }}>
        {label}
      </Text>
      <IconButton
        icon={ChevronRight}
        label={t('documents.viewer.next')}
        {...turn(1)}
      />
      <IconButton
        icon={zoomed ? ZoomOut : ZoomIn}
        tone="accent"
        label={t(
          zoomed ? 'documents.viewer.zoomOut' : 'documents.viewer.zoomIn',
        )}
        onPress={() => setZoomed(!zoomed)}
      />
    </Row>
  );

  return (
    <Body footer={footer}>
      {state === 'held' && (
        <Notice
          tone="warning"
          title={t('documents.held.title')}
          message={reason}
        />
      )}
      {unreadPages.includes(page) && (
        <Notice
          tone="warning"
          message={t('documents.unread', { count: 1, pages: page })}
        />
      )}
      {found?.page === page && (
        <Card>
          <Passage text={found.text} search={found.search} />
        </Card>
      )}
      <PageImage documentId={id} page={page} label={label} zoomed={zoomed} />
      {state === 'indexed' && !document.date && (
        <DateQuestion document={document} />
      )}
      {entryId && (
        <Button
          variant="plain"
          label={t('documents.viewer.text')}
          onPress={() =>
            stack.navigate('Entry', { patientId, entryId }, { pop: true })
          }
        />
      )}
    </Body>
  );
}
