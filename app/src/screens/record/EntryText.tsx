import type { EntryDetail, Span } from '@clinical-record/contract';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { DraftSection } from '@/components/draft/DraftSection';
import { MarkedText } from '@/components/evidence/MarkedText';
import { Stack } from '@/components/Stack';

/** Past this point a cited passage would start below the fold. */
const FOLD_CHARS = 500;
const LEAD_IN_CHARS = 160;

function startNear(body: string, { start }: Span) {
  if (start < FOLD_CHARS) return 0;
  const leadIn = body.slice(start - LEAD_IN_CHARS, start);
  const boundary = leadIn.includes('\n')
    ? leadIn.indexOf('\n')
    : leadIn.indexOf(' ');
  return start - LEAD_IN_CHARS + boundary + 1;
}

/** An entry's text. Opened from a citation, it starts at the cited words. */
export function EntryText({
  entry,
  highlight,
}: {
  entry: EntryDetail;
  highlight?: Span;
}) {
  const { t } = useTranslation();
  const [from, setFrom] = useState(
    highlight ? startNear(entry.body, highlight) : 0,
  );

  if (entry.content && !highlight) {
    return entry.content.sections.map((section, index) => (
      <DraftSection key={index} section={section} index={index} cited={entry} />
    ));
  }
  return (
    <Stack>
      {from > 0 && (
        <Button
          variant="plain"
          icon={ChevronsUp}
          label={t('record.entry.showEarlier')}
          onPress={() => setFrom(0)}
        />
      )}
      <MarkedText
        text={entry.body.slice(from)}
        marks={
          highlight
            ? [
                {
                  start: highlight.start - from,
                  end: highlight.end - from,
                  tone: 'accent',
                },
              ]
            : []
        }
      />
    </Stack>
  );
}
