import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { Body } from '@/components/Screen';
import { Row } from '@/components/Stack';
import { EmptyState } from '@/components/States';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { makeStyles } from '@/constants/styles';
import { space } from '@/constants/theme';

const SUGGESTIONS = ['summary', 'medicines', 'results', 'allergies'] as const;

export function Welcome({
  onSuggest,
}: {
  onSuggest: (question: string) => void;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Body>
      <EmptyState
        icon={Sparkles}
        title={t('assistant.greeting')}
        message={t('assistant.intro')}
      >
        <Row wrap style={styles.suggestions}>
          {SUGGESTIONS.map((name) => t(`assistant.suggestions.${name}`)).map(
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
          )}
        </Row>
      </EmptyState>
    </Body>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  suggestions: {
    justifyContent: 'center',
    marginTop: space.md,
    marginHorizontal: -space.lg,
  },
  suggestion: {
    paddingHorizontal: 14,
    borderRadius: 22,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
}));
