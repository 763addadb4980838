import type { Entry } from '@clinical-record/contract';
import { describeEntry } from '@/components/record/EntryRow';
import { Stack } from '@/components/Stack';
import { Heading, Text } from '@/components/Text';

export function EntryTitle({ entry }: { entry: Entry }) {
  return (
    <Stack gap="xs">
      <Heading variant="title">{entry.title}</Heading>
      <Text variant="supporting" tone="muted">
        {describeEntry(entry)}
      </Text>
    </Stack>
  );
}
