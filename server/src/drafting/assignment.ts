import type { Citation, Finding } from '@clinical-record/contract';
import type { Models } from '../models/index.ts';
import type { Chart } from '../record/chart.ts';
import type { Evidence } from '../retrieval/evidence.ts';
import type { Written, WrittenSection } from './written.ts';

/** What a writer is given. */
export interface Reading {
  chart: Chart;
  evidence: Evidence;
  /** What the safety checks found in the input. */
  findings: Finding[];
  models: Models;
}

/** All that sets one tool's request apart on the drafting path. */
export interface Assignment {
  /** What it asks of the record. */
  topics: string[];
  previousQuestions?: string[];
  /** What the clinician said or entered, whole. It is checked, and this draft alone may cite it. */
  input?: Citation;
  /** Text to check in the place of the input's. */
  toCheck?: string;
  /** What the tool itself has to flag. */
  findings?: Finding[];
  /** For a language model: the task, and the sections to fill. */
  brief: string;
  headings: string[];
  tickable?: true;
  /** Puts around a language model's sections what is not its to write: an address, a blank, a score. */
  frame?(sections: WrittenSection[]): WrittenSection[];
  /** The clinician's own words of request: a question, or a letter's purpose. */
  question?: string;
  /** Decided before either writer is called. */
  refusal?(reading: Reading): string | undefined | Promise<string | undefined>;
  /** The quoting writer's version. */
  quote(reading: Reading): Written | Promise<Written>;
}

export interface Writer {
  /** Recorded with each draft. */
  name: string;
  write(
    assignment: Assignment,
    reading: Reading,
    signal: AbortSignal,
  ): Promise<Written>;
}

export const quotingWriter: Writer = {
  name: 'Quoting writer',
  write: async (assignment, reading) => assignment.quote(reading),
};
