import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

import { StorageFullError } from '../../platform/files/StorageFullError';
import { usePlatform } from '../../platform/PlatformContext';
import { MAX_PROJECT_NAME_LENGTH } from '../../storage/projectNames';
import { useStorage } from '../../storage/StorageContext';
import { BottomSheet } from '../../ui/components/BottomSheet';
import { Button } from '../../ui/components/Button';
import { TextField } from '../../ui/components/TextField';
import type { ProjectEntry } from './useProjectList';

interface RenameFormProps {
  readonly project: ProjectEntry;
  readonly onClose: () => void;
}

export function RenameSheet({
  isOpen,
  project,
  onClose,
}: RenameFormProps & { readonly isOpen: boolean }): ReactNode {
  const { t } = useLingui();

  return (
    <BottomSheet isOpen={isOpen} title={t`Rename project`} onClose={onClose}>
      <RenameForm key={project.id} project={project} onClose={onClose} />
    </BottomSheet>
  );
}

function RenameForm({ project, onClose }: RenameFormProps): ReactNode {
  const { t } = useLingui();
  const { projects } = useStorage();
  const { haptics } = usePlatform();
  const [name, setName] = useState(project.name);
  const [errorMessage, setErrorMessage] = useState<MessageDescriptor | null>(null);

  function showError(message: MessageDescriptor): void {
    haptics.playFeedback('error');
    setErrorMessage(message);
  }

  const renaming = useMutation({
    mutationFn: () => projects.renameProject(project.id, name),
    onSuccess: onClose,
    onError: (error) =>
      showError(
        error instanceof StorageFullError
          ? msg`Not enough storage. Free up space and try again.`
          : msg`Couldn’t save the name. Try again.`,
      ),
  });

  function submitName(): void {
    if (name.trim() === '') {
      showError(msg`Enter a name.`);
    } else if (name.trim() === project.name) {
      onClose();
    } else {
      renaming.mutate();
    }
  }

  return (
    <>
      <TextField
        label={t`Project name`}
        value={name}
        maxLength={MAX_PROJECT_NAME_LENGTH}
        errorMessage={errorMessage && t(errorMessage)}
        autoFocus
        onChangeText={(text) => {
          setName(text);
          setErrorMessage(null);
        }}
        onSubmit={submitName}
      />
      <Button label={t`Save`} isLoading={renaming.isPending} onPress={submitName} />
    </>
  );
}
