import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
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
import { Welcome } from './Welcome';

export function AssistantScreen() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { messages, asking } = useChat(usePatientId());
  const [text, setText] = useState('');

  function send() {
    setText('');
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
      {asking.isPending || messages.data?.length ? (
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
      <InputBar
        text={text}
        onChange={setText}
        onSend={send}
        waiting={asking.isPending}
      />
    </KeyboardAvoidingView>
  );
}
