import type { DraftContent } from '@clinical-record/contract';
import { align, type Piece } from './align.ts';
import { bodyOf } from './body.ts';
import { numberSources, sourcesOf, type Composed } from './compose.ts';

/** What an edit kept of the text as written, with its sources, and what it changed. */
export function whatWasKept(
  written: Pick<Composed, 'statements' | 'citations'>,
  content: DraftContent,
) {
  const pieces = align(written.statements, content);
  const kept = pieces.filter(
    (piece): piece is Required<Piece> => !!piece.origin,
  );
  const { citations, number } = numberSources();
  const statements = kept.map(({ text, section, origin }) => ({
    text,
    section,
    citations: number(sourcesOf(origin, written.citations)),
    doubts: origin.doubts,
  }));

  const { inBody } = bodyOf(content);
  /** The writer's lines that rest on nothing said or entered for this draft. */
  const restated = kept.flatMap((piece) => {
    const sources = sourcesOf(piece.origin, written.citations);
    const isNews = sources.some(({ sourceType }) =>
      ['transcript', 'input'].includes(sourceType),
    );
    const uncitedClaim = sources.length === 0 && piece.origin.doubts.length > 0;
    return isNews || uncitedClaim
      ? []
      : { ...inBody(piece.section, piece), sources };
  });

  const before = new Set(written.statements.map(({ text }) => text));
  const now = new Set(pieces.map(({ text }) => text));
  return {
    kept,
    statements,
    citations,
    restated,
    restatements: restated.map(({ start, end, sources }) => ({
      start,
      end,
      of: sources.flatMap(({ entryId }) => entryId ?? []),
    })),
    removed: [...before].filter((text) => !now.has(text)),
    added: [...now].filter((text) => !before.has(text)),
  };
}

export type Kept = ReturnType<typeof whatWasKept>;
