import { findBlanks, type Draft } from '@clinical-record/contract';
import { listUrgentFlags } from '@/components/evidence/Findings';
import { findMisheard } from '@/components/evidence/marks';
import { Text } from '@/components/Text';
import type { Tone } from '@/constants/theme';
import { t } from '@/localization';
import { useOnline } from '@/store/connection';
import type { DraftEditor } from './use-draft-editor';

type Props = { draft: Draft; editor: DraftEditor };

function statusOf(
  { draft, editor: { unsaved, saveError, content } }: Props,
  online: boolean,
): [Tone, string] {
  if (unsaved && (saveError || !online))
    return [
      'warning',
      `${t('drafts.saving.failed')} ${saveError?.message ?? ''}`,
    ];
  if (unsaved) return ['muted', t('drafts.saving.pending')];

  const flags = listUrgentFlags(draft.findings);
  if (flags) return ['danger', t('drafts.approve.seen', { flags })];

  const text = content.sections.map((section) => section.text).join('\n');
  const misheard = findMisheard(text, draft.transcript).length;
  if (misheard > 0)
    return ['warning', t('drafts.misheard', { count: misheard })];
  const blanks = findBlanks(text).length;
  if (blanks > 0) return ['info', t('drafts.blanks', { count: blanks })];
  return ['muted', t('drafts.notInRecord')];
}

/** The one thing most worth knowing, just above Approve. */
export function DraftStatus({
  centered,
  ...props
}: Props & { centered: boolean }) {
  const [tone, text] = statusOf(props, useOnline());
  return (
    <Text role="status" variant="caption" tone={tone} centered={centered}>
      {text}
    </Text>
  );
}
