import {
  findBlanks,
  type DraftContent,
  type Span,
} from '@clinical-record/contract';
import { useState } from 'react';

type Place = { index: number; selection: Span };

const comesAfter = (a: Place, b: Place) =>
  (a.index - b.index || a.selection.start - b.selection.start) > 0;

/** The one section that is a text field, and the way from blank to blank. */
export function useOpenSection({ sections }: DraftContent) {
  const [open, setOpen] = useState<Place>();
  const blanks = sections.flatMap(({ text }, index) =>
    findBlanks(text).map((selection) => ({ index, selection })),
  );
  const next =
    blanks.find((blank) => open && comesAfter(blank, open)) ?? blanks[0];

  return {
    selectionIn: (index: number) =>
      open?.index === index ? open.selection : undefined,
    select: (index: number, selection?: Span) =>
      setOpen(selection && { index, selection }),
    openNextBlank: next && (() => setOpen(next)),
  };
}
