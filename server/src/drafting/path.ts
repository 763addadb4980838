import type { Finding, WhatWasRead } from '@clinical-record/contract';
import {
  checkByMeaning,
  checkByRules,
  notice,
  ranked,
} from '../escalation/findings.ts';
import type { Chart } from '../record/chart.ts';
import { gather } from '../retrieval/gather.ts';
import type { Assignment } from './assignment.ts';
import { compose, NOTHING_COMPOSED, type Composed } from './compose.ts';
import { basisOf } from './new-in-record.ts';
import type { Manuscript } from './review.ts';
import type { DraftingServices } from './services.ts';
import { whatWasRead } from './what-was-read.ts';
import type { Written } from './written.ts';

export interface Outcome {
  writer: string;
  manuscript: Manuscript;
  evidence: WhatWasRead;
  refusal?: string;
}

const NOTHING_VERIFIED =
  'Nothing that the writer produced could be verified against the record.';

const isUnfounded = ({ statements }: Composed) =>
  statements.some(({ doubts }) => doubts.length > 0) &&
  !statements.some(
    ({ doubts, citations }) => !doubts.length && citations.length,
  );

/** Gather, refuse, write, verify: the one path of every tool. `review` then checks the result. */
export async function runPath(
  assignment: Assignment,
  chart: Chart,
  services: DraftingServices,
  signal: AbortSignal,
): Promise<Outcome> {
  const { models, writer } = services;
  const inputText = assignment.toCheck ?? assignment.input?.excerpt ?? '';
  const [evidence, byMeaning] = await Promise.all([
    gather(chart, assignment, models),
    checkByMeaning(chart, inputText, services),
  ]);
  const standing: Finding[] = [...(assignment.findings ?? []), ...byMeaning];
  const findings = ranked([...checkByRules(chart, inputText), ...standing]);
  const reading = { chart, evidence, findings, models };

  const declined = await assignment.refusal?.(reading);
  const result: Written = declined
    ? { refusal: declined }
    : await writer.write(assignment, reading, signal);

  if (result.escalate)
    standing.push(notice('Model escalation', 'urgent', result.escalate));

  let refusal = 'refusal' in result ? result.refusal : undefined;
  let written = NOTHING_COMPOSED;
  if ('sections' in result) {
    written = compose(result.sections, chart);
    // A dictation is worth keeping even when every line of its note is flagged.
    if (!assignment.input && isUnfounded(written))
      [refusal, written] = [NOTHING_VERIFIED, NOTHING_COMPOSED];
  }

  return {
    writer: writer.name,
    manuscript: { written, basis: basisOf(chart), inputText, standing },
    evidence: whatWasRead(chart, evidence, result.leftOut),
    refusal,
  };
}
