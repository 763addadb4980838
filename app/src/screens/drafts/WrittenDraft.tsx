import {
  draftAllows,
  type Citation,
  type Draft,
} from '@clinical-record/contract';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import BookOpen from 'lucide-react-native/icons/book-open';
import { Fragment, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { Card, Disclosure, Divider, ListCard } from '@/components/Card';
import { ChecklistTally } from '@/components/draft/ChecklistTally';
import { describeDraft, StateBadge } from '@/components/draft/DraftCard';
import { DraftSection } from '@/components/draft/DraftSection';
import { Verdict } from '@/components/draft/VitalsScore';
import { Findings } from '@/components/evidence/Findings';
import { MarkedText } from '@/components/evidence/MarkedText';
import { fromRecord } from '@/components/evidence/marks';
import { Refusal } from '@/components/evidence/Refusal';
import { Sources, useOpenSource } from '@/components/evidence/Sources';
import { WhatWasRead } from '@/components/evidence/WhatWasRead';
import { IconTile } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { Body } from '@/components/Screen';
import { Row, Stack } from '@/components/Stack';
import { Heading, Text } from '@/components/Text';
import { space } from '@/constants/theme';
import { useReadOnly } from '@/services/access';
import { DraftActions } from './DraftActions';
import {
  ColleagueChange,
  Decision,
  LateEdits,
  OpenEscalation,
} from './DraftNotices';
import { useDraftEditor } from './use-draft-editor';
import { useOpenSection } from './use-open-section';

const firstOfItsEntry = (
  { sourceId }: Citation,
  index: number,
  all: Citation[],
) => all.findIndex((one) => one.sourceId === sourceId) === index;

/** A draft that has its text or its refusal, whether or not it has been decided. */
export function WrittenDraft({ draft }: { draft: Draft }) {
  const { t } = useTranslation();
  const opener = useOpenSource();
  const editor = useDraftEditor(draft);
  const { selectionIn, select, openNextBlank } = useOpenSection(editor.content);
  const [showingEvidence, setShowingEvidence] = useState(false);
  const scroll = useRef<KeyboardAwareScrollViewRef>(null);
  const { state, transcript } = draft;
  const undecided = draftAllows(state, 'edit');
  const editable = !useReadOnly() && undecided;

  return (
    <Body
      ref={scroll}
      footer={
        draftAllows(state, 'escalate') && (
          <DraftActions
            draft={draft}
            editor={editor}
            openNextBlank={editable ? openNextBlank : undefined}
            showNotices={() => scroll.current?.scrollTo({ y: 0 })}
          />
        )
      }
    >
      <Stack gap="xs">
        <Row spread top>
          <Heading variant="title">{draft.title}</Heading>
          <StateBadge state={state} />
        </Row>
        <Text variant="supporting" tone="muted">
          {describeDraft(draft)}
        </Text>
      </Stack>
      <Decision draft={draft} />
      <LateEdits editor={editor} />
      {editor.changedByOther && (
        <ColleagueChange draft={draft} editor={editor} />
      )}
      {draft.escalationId && <OpenEscalation id={draft.escalationId} />}
      {draft.vitals && (
        <Verdict score={draft.vitals} takenAt={draft.createdAt} />
      )}
      {draft.tool === 'checklist' && state !== 'refused' && (
        <ChecklistTally content={editor.content} findings={draft.findings} />
      )}
      <Findings findings={draft.findings} />
      {undecided && draft.newInRecord.length > 0 && (
        <Notice tone="info" title={t('drafts.newInRecord')}>
          <Sources
            onTint
            citations={draft.newInRecord.filter(firstOfItsEntry)}
            opener={opener}
            first={Infinity}
          />
        </Notice>
      )}
      {state === 'refused' ? (
        <Refusal reason={draft.refusalReason} />
      ) : (
        <Card style={editable && { paddingTop: space.xs, gap: 0 }}>
          {editor.content.sections.map((section, index) => (
            <Fragment key={index}>
              {index > 0 && (
                <Divider style={editable && { marginTop: space.md }} />
              )}
              <DraftSection
                section={section}
                index={index}
                cited={draft}
                editing={
                  editable
                    ? {
                        selection: selectionIn(index),
                        onSelect: (selection) => select(index, selection),
                        onChange: (changed) => editor.change(index, changed),
                      }
                    : undefined
                }
              />
            </Fragment>
          ))}
        </Card>
      )}
      <Sources
        numbered
        title={t('evidence.sources')}
        citations={fromRecord(draft.citations)}
        opener={opener}
      />
      <Stack gap="sm">
        {transcript && transcript.text !== '' && (
          <Disclosure
            icon={AudioLines}
            title={t('drafts.transcript.title')}
            detail={t('drafts.transcript.doubtful', {
              count: transcript.doubtful.length,
            })}
          >
            <MarkedText
              text={transcript.text}
              marks={transcript.doubtful.map((span) => ({
                ...span,
                tone: 'warning',
              }))}
            />
            {transcript.doubtful.map(
              ({ start, end, reason }) =>
                reason && (
                  <Text key={start} variant="supporting" tone="muted">
                    {`“${transcript.text.slice(start, end)}”: ${reason}`}
                  </Text>
                ),
            )}
          </Disclosure>
        )}
        <ListCard
          title={t('evidence.read.title')}
          detail={t('evidence.read.hint')}
          leading={<IconTile icon={BookOpen} size={32} />}
          onPress={() => setShowingEvidence(true)}
        />
      </Stack>
      {showingEvidence && (
        <WhatWasRead
          endpoint="getDraftEvidence"
          id={draft.id}
          onClose={() => setShowingEvidence(false)}
        />
      )}
    </Body>
  );
}
