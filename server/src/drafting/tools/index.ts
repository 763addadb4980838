import { reportTitles, type DraftRequest } from '@clinical-record/contract';
import type { Chart } from '../../record/chart.ts';
import type { Assignment } from '../assignment.ts';
import type { OpenDraft } from '../drafts.ts';
import { assistant } from './assistant.ts';
import { checklist } from './checklist.ts';
import { report } from './report.ts';
import { scribe, type Dictation } from './scribe.ts';
import { vitals } from './vitals.ts';

const TITLE_CHARS = 80;

export function titleOf({ tool, input }: DraftRequest, question = '') {
  if (tool === 'report') return reportTitles[input.format];
  if (tool === 'assistant') {
    const asked = 'text' in input ? input.text : question;
    return asked.replace(/\s+/g, ' ').slice(0, TITLE_CHARS);
  }
  return {
    scribe: 'Consultation note',
    checklist: 'Round checklist',
    vitals: 'Vitals triage',
  }[tool];
}

export function assignmentFor(
  { id, details }: OpenDraft,
  chart: Chart,
  spoken?: Dictation,
): Assignment {
  const { tool, input } = details.request;
  switch (tool) {
    case 'scribe':
      return scribe(id, spoken ?? details.transcript!, chart);
    case 'assistant':
      return assistant('text' in input ? input.text : details.title);
    case 'report':
      return report(input, chart);
    case 'checklist':
      return checklist(input, chart);
    case 'vitals':
      return vitals(id, input, chart);
  }
}
