import { useLingui } from '@lingui/react/macro';
import Archive from 'lucide-react-native/icons/archive';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';

import { ContextMenu } from '../../ui/components/ContextMenu';
import { BackupSheet } from '../backup';
import type { GridMetrics } from './computeGridMetrics';
import { DeleteSheet } from './DeleteSheet';
import { ProjectCardContent } from './ProjectCard';
import { PROJECT_ACTION_LABELS } from './projectLabels';
import { RenameSheet } from './RenameSheet';
import { listAvailableActions, type ProjectActions } from './useProjectActions';

const ACTION_ICONS = { rename: Pencil, duplicate: Copy, backUp: Archive, delete: Trash2 };

interface ProjectDialogsProps {
  readonly actions: ProjectActions;
  readonly metrics: GridMetrics;
}

/** The menu or sheet that is open for one project. */
export function ProjectDialogs({ actions, metrics }: ProjectDialogsProps): ReactNode {
  const { t } = useLingui();
  const { dialog, isDialogOpen: isOpen, closeDialog } = actions;
  if (dialog === null) {
    return null;
  }

  const { project } = dialog;
  switch (dialog.kind) {
    case 'menu':
      return (
        <ContextMenu
          isOpen={isOpen}
          accessibilityLabel={project.name}
          anchor={dialog.anchor}
          preview={<ProjectCardContent project={project} metrics={metrics} />}
          items={listAvailableActions(project).map((action) => ({
            label: t(PROJECT_ACTION_LABELS[action]),
            icon: ACTION_ICONS[action],
            isDestructive: action === 'delete',
            onPress: () => actions.runAction(project, action),
          }))}
          onClose={closeDialog}
        />
      );
    case 'rename':
      return <RenameSheet isOpen={isOpen} project={project} onClose={closeDialog} />;
    case 'backUp':
      return <BackupSheet isOpen={isOpen} project={project} onClose={closeDialog} />;
    case 'delete':
    case 'damaged':
      return (
        <DeleteSheet
          isOpen={isOpen}
          project={project}
          isDamaged={dialog.kind === 'damaged'}
          onClose={closeDialog}
        />
      );
  }
}
