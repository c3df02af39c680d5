import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { usePlatform } from '../../platform/PlatformContext';
import { useStorage } from '../../storage/StorageContext';
import { ConfirmationSheet } from '../../ui/components/ConfirmationSheet';
import { InlineNotice } from '../../ui/components/InlineNotice';
import { ProjectThumbnail } from './ProjectThumbnail';
import { ThumbnailFrame } from './ThumbnailFrame';
import type { ProjectEntry } from './useProjectList';

interface DeleteSheetProps {
  readonly isOpen: boolean;
  readonly project: ProjectEntry;
  /** True when the user tried to open the project, and its data could not be read. */
  readonly isDamaged: boolean;
  readonly onClose: () => void;
}

export function DeleteSheet({ isOpen, project, isDamaged, onClose }: DeleteSheetProps): ReactNode {
  const { t } = useLingui();
  const { projects } = useStorage();
  const { haptics } = usePlatform();
  const deletion = useMutation({
    mutationFn: () => projects.deleteProject(project.id),
    onSuccess: onClose,
    onError: () => haptics.playFeedback('error'),
  });

  return (
    <ConfirmationSheet
      isOpen={isOpen}
      title={isDamaged ? t`This project is damaged` : t`Delete this project?`}
      subtitle={project.name}
      thumbnail={
        <ThumbnailFrame>
          <ProjectThumbnail project={project} />
        </ThumbnailFrame>
      }
      message={
        isDamaged
          ? t`Its saved data can’t be read, so it can only be deleted. Your other projects and the files you exported are not affected.`
          : t`Its photos and design will be removed from this phone. Files you exported are kept. This can’t be undone.`
      }
      notice={
        deletion.isError && (
          <InlineNotice tone="error" message={t`Couldn’t delete the project. Try again.`} />
        )
      }
      confirmLabel={t`Delete`}
      isDestructive
      isConfirming={deletion.isPending}
      onConfirm={() => deletion.mutate()}
      onCancel={() => {
        deletion.reset();
        onClose();
      }}
    />
  );
}
