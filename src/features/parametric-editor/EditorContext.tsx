import { createContext, use, useMemo, type ReactNode } from 'react';

import type { ParametricModel } from '../../core/presets/parametricModel';
import { useSolidPreview, type SolidPreviewState } from '../editing';
import type { DesignEditor } from './useParametricDesign';

type ModelPreview = SolidPreviewState<{ readonly kind: 'preset'; readonly model: ParametricModel }>;

const DesignEditorContext = createContext<DesignEditor | null>(null);
const ModelPreviewContext = createContext<ModelPreview | null>(null);

interface EditorProviderProps {
  readonly editor: DesignEditor;
  readonly children: ReactNode;
}

/**
 * Provides the two values that change throughout a drag: the design with each tick, and its preview
 * with each rebuild. Only the components that read them render again.
 */
export function EditorProvider({ editor, children }: EditorProviderProps): ReactNode {
  const { model } = editor.design;
  const source = useMemo(() => ({ kind: 'preset' as const, model }), [model]);
  const preview = useSolidPreview(source, editor.isSliding ? 'draft' : 'full');

  return (
    <DesignEditorContext value={editor}>
      <ModelPreviewContext value={preview}>{children}</ModelPreviewContext>
    </DesignEditorContext>
  );
}

export function useDesignEditor(): DesignEditor {
  const editor = use(DesignEditorContext);
  if (editor === null) {
    throw new Error('useDesignEditor has no EditorProvider above this component');
  }
  return editor;
}

export function useModelPreview(): ModelPreview {
  const preview = use(ModelPreviewContext);
  if (preview === null) {
    throw new Error('useModelPreview has no EditorProvider above this component');
  }
  return preview;
}
