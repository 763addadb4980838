import { nameWords } from '@clinical-record/contract';
import { Text } from '@/components/Text';
import { preview } from '@/utils/text';

const WORD = /([\p{L}\p{M}\p{N}]+)/u;
const LEAD_IN_PIECES = 16;
/** Shorter words match only whole, or "a" would mark half the page. */
const PREFIX_LETTERS = 4;

function matcherFor(search: string) {
  const wanted = nameWords(search);
  return (piece: string) => {
    const [word = ''] = nameWords(piece);
    return wanted.some((one) =>
      one.length < PREFIX_LETTERS ? word === one : word.startsWith(one),
    );
  };
}

export const mentions = (text: string, search: string) =>
  text.split(WORD).some(matcherFor(search));

/** A passage from shortly before its first match, with the searched words in bold. */
export function Passage({ text, search }: { text: string; search: string }) {
  const matches = matcherFor(search);
  const pieces = text.split(WORD);
  const from = Math.max(0, pieces.findIndex(matches) - LEAD_IN_PIECES);
  const shown = (from > 0 ? '…' : '') + preview(pieces.slice(from).join(''));
  return (
    <Text variant="supporting" numberOfLines={5}>
      {shown.split(WORD).map((piece, index) =>
        matches(piece) ? (
          <Text
            key={index}
            variant="supporting"
            tone="accent"
            style={{ fontWeight: '700' }}
          >
            {piece}
          </Text>
        ) : (
          piece
        ),
      )}
    </Text>
  );
}
