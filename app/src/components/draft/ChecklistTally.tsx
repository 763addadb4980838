import type { DraftContent, Finding } from '@clinical-record/contract';
import { useTranslation } from 'react-i18next';
import { Card } from '../Card';
import { Figures } from '../Figures';
import { Text } from '../Text';

export function ChecklistTally({
  content,
  findings,
}: {
  content: DraftContent;
  findings: Finding[];
}) {
  const { t } = useTranslation();
  const countOf = (ticked: boolean) =>
    content.sections.filter((section) => section.ticked === ticked).length;
  const flagged = findings.filter(({ level }) => level !== 'info').length;
  return (
    <Card>
      <Figures
        figures={[
          {
            label: t('checklist.tally.ticked'),
            value: countOf(true),
            tone: 'accent',
          },
          { label: t('checklist.tally.remaining'), value: countOf(false) },
          {
            label: t('checklist.tally.flagged'),
            value: flagged,
            tone: flagged > 0 ? 'danger' : 'muted',
          },
        ]}
      />
      <Text variant="supporting" tone="muted" centered>
        {t('checklist.caveat')}
      </Text>
    </Card>
  );
}
