import { useTranslation } from 'react-i18next';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { makeStyles } from '@/constants/styles';

const SUGGESTIONS = ['summary', 'medicines', 'results', 'allergies'] as const;

export type SuggestProps = { onSuggest: (question: string) => void };

export function Suggestions({ onSuggest }: SuggestProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return SUGGESTIONS.map((name) => t(`assistant.suggestions.${name}`)).map(
    (question) => (
      <Touchable
        key={question}
        style={styles.suggestion}
        onPress={() => onSuggest(question)}
      >
        <Text variant="label" tone="accent">
          {question}
        </Text>
      </Touchable>
    ),
  );
}

const useStyles = makeStyles(({ colors }) => ({
  suggestion: {
    paddingHorizontal: 14,
    borderRadius: 22,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
}));
