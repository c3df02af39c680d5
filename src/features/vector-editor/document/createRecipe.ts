import { castDraft, original, type Producer } from 'immer';

import type { VectorDocument } from '../../../core/vector/vectorDocument';

/**
 * Wraps a pure edit as an immer recipe. The edit reads the plain document, because geometry that
 * visits thousands of vertices through a draft would create a proxy for each.
 */
export function createRecipe(
  edit: (vectorDocument: VectorDocument) => VectorDocument,
): Producer<VectorDocument | null> {
  return (draft) => {
    const vectorDocument = draft && original(draft);
    return vectorDocument ? castDraft(edit(vectorDocument)) : undefined;
  };
}
