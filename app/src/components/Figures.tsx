import type { Tone } from '@/constants/theme';
import { Row, Stack } from './Stack';
import { Text } from './Text';

type Figure = { label: string; value: number; tone?: Tone; spoken?: string };

/** A strip of equal columns, each a number over its label. */
export function Figures({ figures }: { figures: Figure[] }) {
  return (
    <Row top gap="xs">
      {figures.map(({ label, value, tone, spoken = `${label}: ${value}` }) => (
        <Stack key={label} grow accessible role="group" aria-label={spoken}>
          <Text
            variant="title"
            tone={tone}
            centered
            maxFontSizeMultiplier={1.3}
          >
            {value}
          </Text>
          <Text
            variant="caption"
            tone="muted"
            centered
            maxFontSizeMultiplier={1.2}
          >
            {label}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}
