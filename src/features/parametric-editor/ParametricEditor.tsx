import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { useStableCallback } from '../../ui/components/useStableCallback';
import { usePrintHelper } from '../print-estimate';
import { EditorProvider } from './EditorContext';
import { EditorLayout } from './EditorLayout';
import { useParametricAutosave } from './useParametricAutosave';
import { useParametricDesign } from './useParametricDesign';
import type { ParametricProject } from './useParametricProject';

export interface ParametricEditorNavigation {
  readonly onBack: () => void;
  /** Called once the project is saved. */
  readonly onExport: (projectId: string) => void;
}

interface ParametricEditorProps extends ParametricEditorNavigation {
  readonly project: ParametricProject;
}

/** Holds what is saved. A drag renders it for every tick, which the memoised layout skips. */
export function ParametricEditor({ project, onBack, onExport }: ParametricEditorProps): ReactNode {
  const { t } = useLingui();
  const editor = useParametricDesign(project.initialContent.design);
  const printHelper = usePrintHelper(project.initialContent.printSettings);
  const { design } = editor;
  const { preset } = design.model;
  const { autosave, isUntouched, requestExport } = useParametricAutosave(
    project,
    { design, printSettings: printHelper.settings },
    editor.isSliding,
    () => onExport(project.id),
  );

  return (
    <EditorProvider editor={editor}>
      <EditorLayout
        name={isUntouched ? t`New part` : project.getName(preset)}
        preset={preset}
        isNew={project.isNew}
        canUndo={editor.canUndo}
        canRedo={editor.canRedo}
        hasRejectedEdit={editor.rejectedEdit !== null}
        actions={editor.actions}
        autosave={autosave}
        printHelper={printHelper}
        onBack={onBack}
        onExport={useStableCallback(requestExport)}
      />
    </EditorProvider>
  );
}
