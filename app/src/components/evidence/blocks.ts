const BULLET = /^[-*•] /;
const LEAD_IN = /^[^.]{1,60}:$/;

type Block = {
  kind: 'paragraph' | 'bullet' | 'leadIn';
  start: number;
  end: number;
};

/** Finds the paragraphs and list items in plain text. A line that ends a sentence ends its paragraph. */
export function splitBlocks(text: string) {
  const blocks: Block[] = [];
  let start = 0;
  for (const line of text.split('\n')) {
    const end = start + line.length;
    const last = blocks.at(-1);
    if (BULLET.test(line))
      blocks.push({ kind: 'bullet', start: start + 2, end });
    else if (LEAD_IN.test(line)) blocks.push({ kind: 'leadIn', start, end });
    else if (line.trim() !== '') {
      const continues =
        last?.kind === 'paragraph' &&
        last.end === start - 1 &&
        text[last.end - 1] !== '.';
      if (continues) last.end = end;
      else blocks.push({ kind: 'paragraph', start, end });
    }
    start = end + 1;
  }
  return blocks;
}
