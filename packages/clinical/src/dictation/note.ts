import type { Span } from '../text/index.ts';
import { cleanDictated } from './clean.ts';
import { readConsultation } from './consultation.ts';
import { readMonologue } from './monologue.ts';
import { punctuate } from './punctuation.ts';
import { withoutRepeats } from './repeats.ts';
import {
  placeInSections,
  type Placeable,
  type SoapSection,
} from './sections.ts';
import { isConsultation, withoutLabels } from './turns.ts';
import { pronounsFor } from './voice.ts';

/** Its span is where it was said. */
export type NoteLine = Span & { text: string; section: SoapSection };

export interface Note {
  lines: NoteLine[];
  /** All that was stated, noted or not, without the questions: what the safety checks should read. */
  stated: string;
}

const textOf = (sentences: Placeable[]) =>
  sentences.map(({ text }) => text).join('\n');

function placed(sentences: (Span & Placeable)[]): NoteLine[] {
  const sections = placeInSections(sentences);
  return sentences.map(({ start, end, text }, at) => ({
    start,
    end,
    text,
    section: sections[at]!,
  }));
}

/** A SOAP note in the transcript's own words. A dictation keeps every sentence; a consultation loses its small talk. */
export function writeNote(transcript: string, sex: string): Note {
  if (isConsultation(transcript)) {
    const remarks = readConsultation(transcript, pronounsFor(sex));
    const noted = remarks.filter(({ isWorthNoting }) => isWorthNoting);
    const distinct = withoutRepeats([
      ...new Map(noted.map((remark) => [remark.text, remark])).values(),
    ]);
    if (distinct.length > 0)
      return { lines: placed(distinct), stated: textOf(remarks) };
  }
  const sentences = readMonologue(withoutLabels(transcript));
  return { lines: placed(sentences), stated: textOf(sentences) };
}

/** The ways to read a stretch of speech as writing, against which a line of a note can be verified. */
export const readingsOf = (speech: string, sex: string) =>
  [
    ...new Set([
      cleanDictated(punctuate(speech)),
      textOf(readMonologue(speech)),
      // An excerpt may begin after the label that says who speaks.
      ...['', '[patient] ', '[carer] '].map((label) =>
        textOf(readConsultation(label + speech, pronounsFor(sex))),
      ),
    ]),
  ].filter(Boolean);
