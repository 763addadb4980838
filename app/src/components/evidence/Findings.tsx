import type { Finding, Flag } from '@clinical-record/contract';
import Info from 'lucide-react-native/icons/info';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Badge } from '../Badge';
import { Notice } from '../Notice';
import { Stack } from '../Stack';
import { fromRecord, toneOfLevel } from './marks';
import { Sources, useOpenSource } from './Sources';

const ICONS = { urgent: OctagonAlert, caution: TriangleAlert, info: Info };
const LEVELS = ['urgent', 'caution', 'info'];

/** Safety findings, the most urgent first, each with what in the record caused it. */
export function Findings({ findings }: { findings: Finding[] }) {
  const { t } = useTranslation();
  const opener = useOpenSource();
  if (findings.length === 0) return null;
  const ordered = [...findings].sort(
    (a, b) => LEVELS.indexOf(a.level) - LEVELS.indexOf(b.level),
  );

  return (
    <Stack role="group" aria-label={t('evidence.flags')} gap="sm">
      {ordered.map(({ key, flag, level, reason, citations }) => (
        <Notice
          key={key}
          tone={toneOfLevel[level]}
          icon={ICONS[level]}
          title={flag}
          aside={t(`evidence.level.${level}`)}
          message={reason}
        >
          <Sources
            onTint
            citations={fromRecord(citations)}
            opener={opener}
            first={1}
          />
        </Notice>
      ))}
    </Stack>
  );
}

export const listUrgentFlags = (findings: Finding[]) =>
  [
    ...new Set(
      findings
        .filter(({ level }) => level === 'urgent')
        .map(({ flag }) => flag),
    ),
  ].join(', ');

const DANGERS: Flag[] = [
  'Allergy conflict',
  'Red flag',
  'Critical result',
  'Dangerous combination',
  'Early warning score',
];

/** Flags by name alone, for a row in a list. */
export function FlagBadges({ flags }: { flags: Flag[] }) {
  return flags.map((flag) => (
    <Badge
      key={flag}
      label={flag}
      tone={DANGERS.includes(flag) ? 'danger' : 'warning'}
    />
  ));
}
