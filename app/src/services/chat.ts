import { limits, type ChatMessage } from '@clinical-record/contract';
import { useMutation, type InfiniteData } from '@tanstack/react-query';
import { call } from './api';
import { usePages } from './hooks';
import { queryClient } from './query-client';

// A little over the server's own limit, so that its message arrives first.
const ANSWER_TIMEOUT_MS = (limits.draftingSeconds + 5) * 1000;

type Pages = InfiniteData<{ items: ChatMessage[] }>;

export function useChat(patientId: string) {
  const request = { params: { id: patientId }, query: {} };
  const messages = usePages('listMessages', request, { keepFor: patientId });

  const asking = useMutation({
    mutationFn: (text: string) =>
      call(
        'ask',
        { body: { patientId, text } },
        { timeout: ANSWER_TIMEOUT_MS },
      ),
    onSuccess(answer, text) {
      const question: ChatMessage = {
        ...answer,
        id: `question-${answer.id}`,
        role: 'user',
        text,
      };
      queryClient.setQueryData<Pages>(
        ['listMessages', request, 'pages'],
        (data) => {
          const [newest = { items: [] }, ...older] = data?.pages ?? [];
          const known = newest.items.some(({ id }) => id === answer.id);
          const items = known
            ? newest.items
            : [answer, question, ...newest.items];
          return {
            pageParams: data?.pageParams ?? [undefined],
            pages: [{ ...newest, items }, ...older],
          };
        },
      );
    },
  });

  return { messages, asking };
}
