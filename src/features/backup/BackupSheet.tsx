import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { DamagedProject, Project } from '../../storage/ProjectRepository';
import { BottomSheet } from '../../ui/components/BottomSheet';
import { Text } from '../../ui/components/Text';
import { spacing } from '../../ui/theme';
import { BackupPanel } from './BackupPanel';

interface BackupSheetProps {
  readonly isOpen: boolean;
  readonly project: Project | DamagedProject;
  readonly onClose: () => void;
}

/** Backs up one project. */
export function BackupSheet({ isOpen, project, onClose }: BackupSheetProps): ReactNode {
  const { t } = useLingui();
  const { name } = project;

  return (
    <BottomSheet isOpen={isOpen} title={t`Back up`} onClose={onClose}>
      <Text color="textSecondary" style={styles.message}>
        {t`Saves “${name}” as a ZIP file that you can restore from Settings on any phone. It doesn’t count as an export.`}
      </Text>
      <BackupPanel
        request={{ projectIds: [project.id], title: t`${name} backup` }}
        hasPhotos={project.type !== 'parametric'}
        onSaved={onClose}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: spacing.xxs },
});
