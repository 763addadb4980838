import type { RecordServices } from '../record/services.ts';
import type { Writer } from './assignment.ts';

export type DraftingServices = RecordServices & { writer: Writer };
