import type { Citation } from '@clinical-record/contract';

/** One line of a writer's output. A list item starts with "- ". */
export interface Line {
  text: string;
  sources: Citation[];
  /** Claims nothing about the patient: a lead-in, a blank to fill, "nothing recorded". */
  framing?: true;
}

export interface WrittenSection {
  heading: string;
  lines: Line[];
  /** A checklist item. It starts unticked. */
  tickable?: true;
}

export type Written = ({ refusal: string } | { sections: WrittenSection[] }) & {
  /** The writer's own reason for asking that a colleague decide. */
  escalate?: string;
  /** Evidence that did not fit the writer's budget. */
  leftOut?: Citation[];
};
