import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { Keyboard, type LayoutRectangle } from 'react-native';

import { StorageFullError } from '../../platform/files/StorageFullError';
import { usePlatform } from '../../platform/PlatformContext';
import { DamagedProjectError } from '../../storage/DamagedProjectError';
import type { Project } from '../../storage/ProjectRepository';
import { setsProjectScale } from '../../storage/SourceImageRepository';
import { useStorage } from '../../storage/StorageContext';
import { useToast } from '../../ui/components/ToastProvider';
import type { ProjectEntry } from './useProjectList';

/** The screen at which a project continues. */
export type ProjectStep = 'calibration' | 'editor';

export type ProjectAction = 'rename' | 'duplicate' | 'backUp' | 'delete';

export type ProjectDialog =
  | { readonly kind: 'menu'; readonly project: ProjectEntry; readonly anchor: LayoutRectangle }
  | { readonly kind: 'rename' | 'backUp' | 'delete' | 'damaged'; readonly project: ProjectEntry };

export interface ProjectActions {
  /** The latest dialog. It outlasts `isDialogOpen`, so that its exit animation has content. */
  readonly dialog: ProjectDialog | null;
  readonly isDialogOpen: boolean;
  closeDialog(): void;
  openProject(project: ProjectEntry): void;
  openMenu(project: ProjectEntry, anchor: LayoutRectangle): void;
  /** Moves the open menu to `anchor`. */
  moveMenu(anchor: LayoutRectangle): void;
  runAction(project: ProjectEntry, action: ProjectAction): void;
}

export function listAvailableActions(project: ProjectEntry): readonly ProjectAction[] {
  return project.type === 'damaged' ? ['delete'] : ['rename', 'duplicate', 'backUp', 'delete'];
}

export function useProjectActions(
  onOpenProject: (project: Project, step: ProjectStep) => void,
): ProjectActions {
  const { t } = useLingui();
  const { projects, sourceImages } = useStorage();
  const { haptics } = usePlatform();
  const showToast = useToast();
  const [dialog, setDialog] = useState<ProjectDialog | null>(null);
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function openDialog(nextDialog: ProjectDialog): void {
    Keyboard.dismiss();
    setDialog(nextDialog);
    setIsDialogOpen(true);
  }

  function reportFailure(error: unknown, message: string): void {
    haptics.playFeedback('error');
    if (error instanceof StorageFullError) {
      showToast({ tone: 'error', message: t`Not enough storage. Free up space and try again.` });
    } else {
      console.warn('A project action failed', error);
      showToast({ tone: 'error', message });
    }
  }

  async function openProject(project: ProjectEntry): Promise<void> {
    if (project.type === 'damaged') {
      openDialog({ kind: 'damaged', project });
      return;
    }
    try {
      const images = await sourceImages.listSourceImages(project.id);
      const needsCalibration = images.some(
        ({ viewLabel, calibration }) => setsProjectScale(viewLabel) && calibration === null,
      );
      onOpenProject(project, needsCalibration ? 'calibration' : 'editor');
    } catch (error) {
      if (error instanceof DamagedProjectError) {
        openDialog({ kind: 'damaged', project });
      } else {
        reportFailure(error, t`Couldn’t open the project. Try again.`);
      }
    }
  }

  async function duplicateProject(project: ProjectEntry): Promise<void> {
    try {
      const copyName = await projects.findUnusedName(project.name, (name, copyNumber) =>
        copyNumber === 1 ? t`${name} copy` : t`${name} copy ${copyNumber}`,
      );
      await projects.duplicateProject(project.id, copyName);
      showToast({ tone: 'success', message: t`Created “${copyName}”` });
    } catch (error) {
      reportFailure(error, t`Couldn’t duplicate the project. Try again.`);
    }
  }

  return {
    dialog,
    isDialogOpen,
    closeDialog: () => setIsDialogOpen(false),
    openProject: (project) => void openProject(project),
    openMenu: (project, anchor) => {
      haptics.playFeedback('mediumImpact');
      openDialog({ kind: 'menu', project, anchor });
    },
    moveMenu: (anchor) =>
      setDialog((current) => (current?.kind === 'menu' ? { ...current, anchor } : current)),
    runAction: (project, action) => {
      if (action === 'duplicate') {
        void duplicateProject(project);
      } else {
        openDialog({ kind: action, project });
      }
    },
  };
}
