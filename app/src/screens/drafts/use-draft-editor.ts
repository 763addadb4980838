import {
  draftAllows,
  type Draft,
  type DraftContent,
  type Section,
} from '@clinical-record/contract';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';
import { t } from '@/localization';
import { call } from '@/services/api';
import { draftKey, showDraft } from '@/services/drafts';
import { failedWith } from '@/services/failure';
import { refreshAll } from '@/services/hooks';
import { queryClient } from '@/services/query-client';
import { useOnline } from '@/store/connection';
import { useSession } from '@/store/session';

const AUTOSAVE_MS = 700;

const sameSection = (a: Section, b?: Section) =>
  a.heading === b?.heading && a.text === b.text && a.ticked === b.ticked;

const same = (a: DraftContent, b: DraftContent) =>
  a.sections.length === b.sections.length && changedFrom(b, a).length === 0;

export const changedFrom = (base: DraftContent, { sections }: DraftContent) =>
  sections.filter((one, index) => !sameSection(one, base.sections[index]));

/**
 * A draft's text as this clinician has it. Each keystroke goes to the device,
 * and after a pause to the server, which checks the text again.
 */
export function useDraftEditor(fetched: Draft) {
  const { id, patientId } = fetched;
  const { draftEdits } = useSession();
  const keep = (base: DraftContent, mine: DraftContent) =>
    draftEdits.put(id, { patientId, base, mine });
  const online = useOnline();
  const edit = useStore(draftEdits, (edits) => edits[id]);
  const [lastSeen, setLastSeen] = useState(fetched);
  // The screen hears of a save a moment late, and must not show the older text meanwhile.
  const draft = lastSeen.version > fetched.version ? lastSeen : fetched;
  const undecided = draftAllows(draft.state, 'edit');

  const saving = useMutation({
    // One save at a time, each reading the newest text when its turn comes.
    scope: { id },
    async mutationFn() {
      const latest = queryClient.getQueryData<Draft>(draftKey(id)) ?? draft;
      const sent = draftEdits.getState()[id];
      if (!sent) return latest;
      if (!same(latest.content, sent.base) && !same(latest.content, sent.mine))
        return undefined;

      const saved = await call('editDraft', {
        params: { id },
        body: { content: sent.mine, version: latest.version },
      });
      setLastSeen(saved);
      await showDraft(saved);
      const { mine } = draftEdits.getState()[id] ?? sent;
      await (mine === sent.mine
        ? draftEdits.remove(id)
        : keep(saved.content, mine));
      return saved;
    },
    onError: (error) =>
      failedWith(error, 'draft_changed', 'already_decided') && refreshAll(),
  });

  const base = edit?.base ?? lastSeen.content;
  const content = (undecided && edit?.mine) || draft.content;
  const changedByOther =
    undecided &&
    !saving.isPending &&
    !same(draft.content, base) &&
    !(edit && same(draft.content, edit.mine));

  const save = useEffectEvent(() => saving.mutate());
  useEffect(() => {
    if (!edit || !online || changedByOther) return;
    if (!undecided) {
      if (same(draft.content, edit.mine)) void draftEdits.remove(id);
      return;
    }
    const timer = setTimeout(save, AUTOSAVE_MS);
    return () => clearTimeout(timer);
  }, [edit, online, changedByOther, undecided, draft.content, draftEdits, id]);
  useEffect(() => () => save(), []);

  return {
    content,
    unsaved: edit !== undefined,
    saveError: saving.error,
    changedByOther,
    base,
    /** Sections whose edits had not been saved when the draft was decided. */
    tooLate: edit && !undecided ? changedFrom(edit.base, edit.mine) : [],
    change(index: number, section: Section) {
      const sections = content.sections.map((old, at) =>
        at === index ? section : old,
      );
      void keep(base, { sections });
    },
    takeTheirs() {
      setLastSeen(draft);
      void draftEdits.remove(id);
    },
    keepMine() {
      // Sections that only they changed keep their change.
      const sections = content.sections.map((mine, index) =>
        sameSection(mine, base.sections[index])
          ? (draft.content.sections[index] ?? mine)
          : mine,
      );
      void keep(draft.content, { sections });
    },
    /** Saves now. The result is the draft with exactly the text on screen. */
    async flush() {
      const saved = await saving.mutateAsync();
      if (!saved || !same(saved.content, content))
        throw new Error(t('drafts.changed.settleFirst'));
      return saved;
    },
  };
}

export type DraftEditor = ReturnType<typeof useDraftEditor>;
