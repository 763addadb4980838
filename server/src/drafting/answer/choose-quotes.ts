import { T } from '../../retrieval/candidates.ts';
import type { Inquiry } from '../../retrieval/evidence.ts';
import type { Hit } from '../../retrieval/rank-sentences.ts';
import { supportingHits } from '../../retrieval/refusal.ts';
import type { Line } from '../written.ts';
import { quotation, quoteLine } from './quote-lines.ts';

export function quotedAnswer(inquiry: Inquiry, room: number): Line[] {
  const best = supportingHits(inquiry)[0]!;
  const { entry } = best.sentence.passage;
  const others: Hit[] = [];
  room -= best.sentence.text.length;
  for (const hit of inquiry.hits)
    if (
      hit !== best &&
      hit.sentence.passage.entry === entry &&
      hit.sentence.text.length < room
    ) {
      others.push(hit);
      room -= hit.sentence.text.length;
    }
  const spans = others
    .map(({ sentence }) => sentence)
    .sort((a, b) => a.start - b.start);
  return [
    quoteLine(entry, [best.sentence]),
    ...(spans.length > 0 ? [quotation(entry, spans)] : []),
  ];
}
