import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { StorageFullError } from '../../../platform/files/StorageFullError';
import { usePlatform } from '../../../platform/PlatformContext';
import { useStorage } from '../../../storage/StorageContext';
import { ConfirmationSheet } from '../../../ui/components/ConfirmationSheet';
import { InlineNotice } from '../../../ui/components/InlineNotice';
import { createMeshFromVector } from './createMeshFromVector';

interface Make3DSheetProps {
  readonly isOpen: boolean;
  /** The project is read as it was last saved. */
  readonly vectorProjectId: string;
  readonly onCreated: (meshProjectId: string) => void;
  readonly onClose: () => void;
}

/** Explains Make 3D, and creates the mesh project. */
export function Make3DSheet({
  isOpen,
  vectorProjectId,
  onCreated,
  onClose,
}: Make3DSheetProps): ReactNode {
  const { t } = useLingui();
  const { haptics } = usePlatform();
  const storage = useStorage();
  const { mutate, reset, error, isPending } = useMutation({
    mutationFn: () =>
      createMeshFromVector(storage, vectorProjectId, (name, ordinal) =>
        ordinal === 1 ? t`${name} 3D` : t`${name} 3D ${ordinal}`,
      ),
    onError: () => haptics.playFeedback('error'),
  });

  const failureMessage =
    error instanceof StorageFullError
      ? t`Not enough storage. Free up space and try again.`
      : t`Couldn’t create the project. Try again.`;

  return (
    <ConfirmationSheet
      isOpen={isOpen}
      title={t`Make it 3D`}
      message={t`This starts a mesh project from the closed contours, with your edits and without kerf. The vector project stays as it is.`}
      notice={error && <InlineNotice tone="error" message={failureMessage} />}
      confirmLabel={t`Create mesh project`}
      isConfirming={isPending}
      onConfirm={() => mutate(undefined, { onSuccess: (id) => onCreated(id) })}
      onCancel={() => {
        reset();
        onClose();
      }}
    />
  );
}
