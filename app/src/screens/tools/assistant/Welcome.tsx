import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Body } from '@/components/Screen';
import { Row } from '@/components/Stack';
import { EmptyState } from '@/components/States';
import { space } from '@/constants/theme';
import { Suggestions, type SuggestProps } from './Suggestions';

export function Welcome({ onSuggest }: SuggestProps) {
  const { t } = useTranslation();
  return (
    <Body>
      <EmptyState
        icon={Sparkles}
        title={t('assistant.greeting')}
        message={t('assistant.intro')}
      >
        <Row wrap style={styles.suggestions}>
          <Suggestions onSuggest={onSuggest} />
        </Row>
      </EmptyState>
    </Body>
  );
}

const styles = StyleSheet.create({
  suggestions: {
    justifyContent: 'center',
    marginTop: space.md,
    marginHorizontal: -space.lg,
  },
});
