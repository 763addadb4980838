import type { ChatMessage } from '@clinical-record/contract';
import {
  Chat,
  defaultTheme,
  type MessageType,
} from '@flyerhq/react-native-chat-ui';
import {
  createContext,
  useContext,
  useImperativeHandle,
  useRef,
  type Ref,
} from 'react';
import {
  ScrollView,
  View,
  type ScrollViewProps,
  type ViewProps,
} from 'react-native';
import { Answer } from '@/components/chat/Answer';
import { Text } from '@/components/Text';
import { makeStyles, useTheme } from '@/constants/styles';
import { space } from '@/constants/theme';
import { formatInstant } from '@/utils/dates';

type Props = {
  /** Newest first. */
  messages: ChatMessage[];
  /** A question that still waits for its answer. */
  asking?: string;
  /** Absent once the oldest message is loaded. */
  loadOlder?: () => Promise<unknown>;
};

const ME = { id: 'user' };
const AI = { id: 'ai' };
const ROOM_FOR_QUESTION = 88;

function toBubble(message: ChatMessage): MessageType.Any {
  const shared = { id: message.id, createdAt: Date.parse(message.createdAt) };
  return message.role === 'user'
    ? { ...shared, type: 'text', author: ME, text: message.text }
    : { ...shared, type: 'custom', author: AI, metadata: { message } };
}

export function Conversation({ messages, asking, loadOlder }: Props) {
  const { colors } = useTheme();
  const bubbles = messages.map(toBubble);
  if (asking)
    bubbles.unshift({ id: 'asking', type: 'text', author: ME, text: asking });

  return (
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
      }}
      customDateHeaderText={(time) =>
        formatInstant(new Date(time).toISOString())
      }
      flatListProps={{
        keyboardShouldPersistTaps: 'handled',
        CellRendererComponent: Cell as never,
        renderScrollComponent: (props) => <Scroller {...props} />,
      }}
      isLastPage={!loadOlder}
      onEndReached={async () => void (await loadOlder?.())}
      // The screen's own input bar takes the place of the library's.
      customBottomComponent={() => null}
      onSendPress={() => {}}
    />
  );
}

const ShowTop = createContext<(height: number) => void>(() => {});

/** The list sticks to its foot, but a long answer should be read from its first line. */
function Scroller({
  ref,
  onLayout,
  ...props
}: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  const scroll = useRef<ScrollView>(null);
  const viewport = useRef(0);
  const newest = useRef(0);
  useImperativeHandle(ref, () => scroll.current!);

  // The list and its newest row are measured in either order.
  function showTop(height: number) {
    newest.current = height;
    const y = height + ROOM_FOR_QUESTION - viewport.current;
    if (viewport.current > 0 && y > 0)
      scroll.current?.scrollTo({ y, animated: false });
  }

  return (
    <ShowTop value={showTop}>
      <ScrollView
        {...props}
        ref={scroll}
        onLayout={(event) => {
          const first = viewport.current === 0;
          viewport.current = event.nativeEvent.layout.height;
          if (first) showTop(newest.current);
          onLayout?.(event);
        }}
      />
    </ShowTop>
  );
}

/**
 * The library's own bubble is one narrow button, which would hide an answer's
 * sources and actions from screen readers. So each row is drawn here.
 */
function Cell({
  item,
  index,
  style,
  onLayout,
}: ViewProps & { item: MessageType.DerivedAny; index: number }) {
  const styles = useStyles();
  const showTop = useContext(ShowTop);
  const placed = useRef(false);

  return (
    <View
      style={[style, styles.cell]}
      onLayout={(event) => {
        onLayout?.(event);
        if (index === 0 && !placed.current)
          showTop(event.nativeEvent.layout.height);
        placed.current = true;
      }}
    >
      {item.type === 'custom' && <Answer message={item.metadata?.message} />}
      {item.type === 'text' && (
        <View style={styles.question}>
          <Text selectable>{item.text}</Text>
        </View>
      )}
      {item.type === 'dateHeader' && (
        <Text variant="caption" tone="muted" centered>
          {item.text}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  cell: { paddingHorizontal: space.lg, paddingVertical: 6 },
  question: {
    alignSelf: 'flex-end',
    maxWidth: '88%',
    paddingHorizontal: space.lg,
    paddingVertical: 10,
    borderRadius: 18,
    borderBottomRightRadius: 4,
    backgroundColor: colors.quiet,
  },
}));
