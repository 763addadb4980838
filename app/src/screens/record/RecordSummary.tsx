import Activity from 'lucide-react-native/icons/activity';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import FilePen from 'lucide-react-native/icons/file-pen';
import Pill from 'lucide-react-native/icons/pill';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Disclosure, ListCard } from '@/components/Card';
import { Sources, useOpenSource } from '@/components/evidence/Sources';
import { Icon, IconTile, type Glyph } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { Row, Stack } from '@/components/Stack';
import { Unloaded, type QueryState } from '@/components/States';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { usePatientId, useStack } from '@/navigation/routes';
import { useGuard } from '@/services/access';
import { usePatient } from '@/services/patients';
import {
  useMedications,
  useProblems,
  useWrittenAllergies,
} from '@/services/record';
import { capitalised } from '@/utils/text';
import { medicineItem, problemItem, type FactItem } from './fact-items';
import { FactSheet } from './FactSheet';

/** What stands above the timeline: what waits for review, and what is true now. */
export function RecordSummary() {
  const { t } = useTranslation();
  const stack = useStack();
  const patientId = usePatientId();
  const opener = useOpenSource();
  const { guard } = useGuard();
  const count = usePatient(patientId).data?.pendingDrafts ?? 0;
  const medicines = useMedications(patientId);
  const problems = useProblems(patientId);
  const writtenAllergies = useWrittenAllergies(patientId).data ?? [];

  return (
    <Stack gap="sm">
      {writtenAllergies.map(({ substance, citations }) => (
        <Notice
          key={substance}
          tone="danger"
          icon={TriangleAlert}
          title={t('record.facts.writtenAllergy', {
            substance: capitalised(substance),
          })}
          message={t('record.facts.writtenAllergyHint')}
        >
          <Sources onTint citations={citations.slice(0, 1)} opener={opener} />
          <Button
            variant="plain"
            tone="danger"
            label={t('record.facts.editAllergies')}
            onPress={guard(() => stack.navigate('PatientForm', { patientId }))}
          />
        </Notice>
      ))}
      <ListCard
        title={t('drafts.pending.title')}
        detail={t('drafts.pending.count', { count })}
        leading={
          <IconTile
            icon={FilePen}
            size={32}
            tone={count > 0 ? 'warning' : 'muted'}
          />
        }
        onPress={() => stack.navigate('PendingDrafts', { patientId })}
      />
      <Facts
        icon={Pill}
        title={t('record.facts.medicines')}
        query={medicines}
        items={medicines.data?.map(medicineItem)}
      />
      <Facts
        icon={Activity}
        title={t('record.facts.problems')}
        query={problems}
        items={problems.data?.map(problemItem)}
      />
    </Stack>
  );
}

type FactsProps = {
  icon: Glyph;
  title: string;
  query: QueryState;
  items?: FactItem[];
};

function Facts({ icon, title, query, items }: FactsProps) {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState<FactItem>();
  const current = items?.filter((item) => item.current) ?? [];
  const past = items?.filter((item) => !item.current) ?? [];

  function summary() {
    if (!items)
      return t(query.error ? 'record.facts.unread' : 'common.loading');
    if (current.length === 0)
      return t(past.length > 0 ? 'record.facts.onlyPast' : 'record.facts.none');
    return current
      .map(({ name, status }) =>
        status ? `${name} (${status.toLowerCase()})` : name,
      )
      .join(', ');
  }

  return (
    <Disclosure
      icon={icon}
      title={current.length > 0 ? `${title} (${current.length})` : title}
      detail={summary()}
    >
      {!items && <Unloaded query={query} />}
      <Stack gap="sm">
        {[...current, ...past].map((item) => (
          <Touchable key={item.label} onPress={() => setChosen(item)}>
            <Row>
              <Stack grow>
                <Text tone={item.current ? 'text' : 'muted'}>{item.label}</Text>
                <Row wrap style={{ rowGap: 0 }}>
                  {item.conflict && (
                    <Badge tone="warning" label={t('record.facts.conflict')} />
                  )}
                  {item.status && (
                    <Badge
                      tone={item.current ? 'warning' : 'muted'}
                      label={item.status}
                    />
                  )}
                  <Text variant="caption" tone="muted">
                    {item.detail}
                  </Text>
                </Row>
              </Stack>
              <Icon icon={ChevronRight} size={16} />
            </Row>
          </Touchable>
        ))}
      </Stack>
      <Text variant="supporting" tone="muted">
        {t('record.facts.caveat')}
      </Text>
      {chosen && (
        <FactSheet item={chosen} onClose={() => setChosen(undefined)} />
      )}
    </Disclosure>
  );
}
