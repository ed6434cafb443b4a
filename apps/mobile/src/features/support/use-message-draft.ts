import { z } from 'zod';
import { useRiderValue, type RiderValueDefinition } from '../../runtime/use-rider-value';

const MESSAGE_DRAFTS: RiderValueDefinition<Record<string, string>> = {
  key: 'messageDrafts',
  schema: z.record(z.string(), z.string()),
  defaultValue: {},
};

/** Keeps the unsent text of each form, by `draftKey`. Saving an empty text deletes the draft. */
export function useMessageDraft(draftKey: string): [draft: string, saveDraft: (text: string) => void] {
  const [drafts, updateDrafts] = useRiderValue(MESSAGE_DRAFTS);

  function saveDraft(text: string): void {
    updateDrafts(({ [draftKey]: _previousText, ...otherDrafts }) =>
      text ? { ...otherDrafts, [draftKey]: text } : otherDrafts,
    );
  }

  return [drafts[draftKey] ?? '', saveDraft];
}
