import { useTranslation } from 'react-i18next';
import { useRead } from '@/services/hooks';
import { formatDate } from '@/utils/dates';
import { Sheet } from '../Sheet';
import { Unloaded } from '../States';
import { Text } from '../Text';
import { Sources, useOpenSource } from './Sources';

const GROUPS = [
  'leftOut',
  'allergies',
  'facts',
  'passages',
  'recentEntries',
] as const;

type Props = {
  endpoint: 'getDraftEvidence' | 'getAnswerEvidence';
  id: string;
  onClose: () => void;
};

/** The evidence behind a draft or an answer, and the span of history that was searched. */
export function WhatWasRead({ endpoint, id, onClose }: Props) {
  const { t } = useTranslation();
  const opener = useOpenSource(onClose);
  const query = useRead(endpoint, { params: { id } });
  const read = query.data;
  const { entries = 0, from, to } = read?.history ?? {};

  return (
    <Sheet title={t('evidence.read.title')} onClose={onClose}>
      {read ? (
        <>
          <Text>
            {t('evidence.read.history', { count: entries })}{' '}
            {from &&
              to &&
              from !== to &&
              t('evidence.read.span', {
                from: formatDate(from),
                to: formatDate(to),
              })}
          </Text>
          {GROUPS.map((group) => (
            <Sources
              key={group}
              title={t(`evidence.read.${group}`)}
              citations={read[group]}
              opener={opener}
            />
          ))}
        </>
      ) : (
        <Unloaded query={query} />
      )}
    </Sheet>
  );
}
