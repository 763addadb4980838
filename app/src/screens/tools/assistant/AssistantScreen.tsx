import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { InputBar } from '@/components/chat/InputBar';
import { Failure } from '@/components/Notice';
import { Row, Stack } from '@/components/Stack';
import { Unloaded } from '@/components/States';
import { Text } from '@/components/Text';
import { useTheme } from '@/constants/styles';
import { space } from '@/constants/theme';
import { usePatientId } from '@/navigation/routes';
import { useChat } from '@/services/chat';
import { Conversation } from './Conversation';
import { Suggestions } from './Suggestions';
import { Welcome } from './Welcome';

export function AssistantScreen() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { messages, asking } = useChat(usePatientId());
  const [text, setText] = useState('');
  const [composing, setComposing] = useState(false);
  const begun = asking.isPending || Boolean(messages.data?.length);

  function send() {
    setText('');
    setComposing(false);
    asking.mutate(text.trim(), {
      onError: (_, question) => setText((typed) => typed || question),
    });
  }

  return (
    <KeyboardAvoidingView
      automaticOffset
      behavior="padding"
      style={{ flex: 1 }}
    >
      {begun ? (
        <Conversation
          messages={messages.data ?? []}
          asking={asking.isPending ? asking.variables : undefined}
          loadOlder={messages.hasNextPage ? messages.fetchNextPage : undefined}
        />
      ) : messages.data ? (
        <Welcome onSuggest={setText} />
      ) : (
        <Unloaded query={messages} />
      )}
      <Stack style={{ paddingHorizontal: space.lg }}>
        {asking.isPending && (
          <Row role="status">
            <ActivityIndicator aria-hidden color={colors.accent} />
            <Text variant="supporting" tone="muted">
              {t('assistant.waiting')}
            </Text>
          </Row>
        )}
        <Failure error={asking.error} />
      </Stack>
      {begun && composing && text === '' && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.strip}
          contentContainerStyle={styles.suggestions}
        >
          <Suggestions onSuggest={setText} />
        </ScrollView>
      )}
      <InputBar
        text={text}
        onChange={setText}
        onFocus={() => setComposing(true)}
        onSend={send}
        waiting={asking.isPending}
      />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginTop: space.sm },
  suggestions: { gap: space.sm, paddingHorizontal: space.md },
});
