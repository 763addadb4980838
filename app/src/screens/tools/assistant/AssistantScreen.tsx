import type { ChatMessage } from '@clinical-record/contract';
import {
  Chat,
  defaultTheme,
  type MessageType,
} from '@flyerhq/react-native-chat-ui';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Answer } from '@/components/chat/Answer';
import { InputBar } from '@/components/chat/InputBar';
import { Failure } from '@/components/Notice';
import { Row } from '@/components/Stack';
import { Unloaded } from '@/components/States';
import { Text } from '@/components/Text';
import { makeStyles, useTheme } from '@/constants/styles';
import { space, type } from '@/constants/theme';
import { usePatientId } from '@/navigation/routes';
import { useChat } from '@/services/chat';
import { formatInstant } from '@/utils/dates';
import { Welcome } from './Welcome';

const ME = { id: 'user' };
const AI = { id: 'ai' };

const questionBubble = (
  id: string,
  text: string,
  createdAt?: number,
): MessageType.Text => ({
  type: 'text',
  id,
  author: ME,
  text,
  createdAt,
});

function toBubble(message: ChatMessage): MessageType.Any {
  const { id, role, text } = message;
  const createdAt = Date.parse(message.createdAt);
  return role === 'user'
    ? questionBubble(id, text, createdAt)
    : { type: 'custom', id, author: AI, createdAt, metadata: { message } };
}

export function AssistantScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { messages, asking } = useChat(usePatientId());
  const [text, setText] = useState('');
  const [width, setWidth] = useState(0);

  function send() {
    setText('');
    asking.mutate(text.trim(), {
      onError: (_, question) => setText((typed) => typed || question),
    });
  }

  const bubbles = [
    ...(asking.isPending ? [questionBubble('asking', asking.variables)] : []),
    ...(messages.data ?? []).map(toBubble),
  ];

  function renderBubble({
    message,
    child,
  }: {
    message: MessageType.Any;
    child: ReactNode;
  }) {
    if (message.type !== 'text') return child;
    return (
      <View style={styles.question}>
        <Text selectable>{message.text}</Text>
      </View>
    );
  }

  return (
    <KeyboardAvoidingView
      automaticOffset
      behavior="padding"
      style={styles.fill}
    >
      <View
        style={styles.fill}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {bubbles.length > 0 ? (
          <Chat
            user={ME}
            messages={bubbles}
            usePreviewData={false}
            theme={{
              ...defaultTheme,
              colors: {
                ...defaultTheme.colors,
                background: colors.page,
                primary: colors.accent,
              },
              fonts: {
                ...defaultTheme.fonts,
                dateDividerTextStyle: {
                  ...type.caption,
                  color: colors.muted,
                  marginBottom: -space.lg,
                },
              },
            }}
            customDateHeaderText={(time) =>
              formatInstant(new Date(time).toISOString())
            }
            renderBubble={renderBubble}
            renderCustomMessage={({ metadata }) => (
              // The library caps a bubble at 77% of the width, which is too narrow for sources.
              <View
                style={{ width: width - 2 * space.lg, marginLeft: -space.xs }}
              >
                <Answer message={metadata?.message} />
              </View>
            )}
            flatListProps={{ keyboardShouldPersistTaps: 'handled' }}
            isLastPage={!messages.hasNextPage}
            onEndReached={async () => void (await messages.fetchNextPage())}
            onSendPress={send}
            customBottomComponent={() => null}
          />
        ) : messages.isPending ? (
          <Unloaded query={messages} />
        ) : (
          <Welcome onSuggest={setText} />
        )}
      </View>
      {asking.isPending && (
        <Row role="status" style={styles.status}>
          <ActivityIndicator aria-hidden color={colors.accent} />
          <Text variant="supporting" tone="muted">
            {t('assistant.waiting')}
          </Text>
        </Row>
      )}
      <View style={styles.status}>
        <Failure
          error={asking.error ?? (messages.data ? null : messages.error)}
        />
      </View>
      <InputBar
        text={text}
        onChange={setText}
        onSend={send}
        waiting={asking.isPending}
      />
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  fill: { flex: 1 },
  question: {
    marginRight: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
    borderRadius: 18,
    borderBottomRightRadius: 4,
    backgroundColor: colors.quiet,
  },
  status: { paddingHorizontal: space.lg },
}));
