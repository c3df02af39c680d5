import { createContext, use, useEffect, useState, type ReactNode } from 'react';

interface EntryDraft {
  /** Null until the user edits the text. */
  readonly typedText: string | null;
  readonly wasRejected: boolean;
}

const EMPTY_DRAFT: EntryDraft = { typedText: null, wasRejected: false };

const EntryDraftsContext = createContext<Map<string, EntryDraft> | null>(null);

/** Keeps the typed text of an entry below it when a change of layout remounts that entry. */
export function EntryDraftProvider({ children }: { readonly children: ReactNode }): ReactNode {
  const [drafts] = useState(() => new Map<string, EntryDraft>());
  return <EntryDraftsContext value={drafts}>{children}</EntryDraftsContext>;
}

/**
 * The state of the entry `entryKey`. A remounted entry renders before the previous one's cleanup
 * runs, so it inherits the draft. An entry that opens later starts empty.
 */
export function useEntryDraft(entryKey: string): [EntryDraft, (draft: EntryDraft) => void] {
  const drafts = use(EntryDraftsContext);
  const [draft, setDraft] = useState(() => drafts?.get(entryKey) ?? EMPTY_DRAFT);

  useEffect(() => {
    drafts?.set(entryKey, draft);
    return () => void drafts?.delete(entryKey);
  }, [draft, drafts, entryKey]);

  return [draft, setDraft];
}
