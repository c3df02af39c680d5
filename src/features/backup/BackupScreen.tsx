import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatLocalDate } from '../../storage/ExportLogRepository';
import type { DamagedProject, Project } from '../../storage/ProjectRepository';
import { ListGroup } from '../../ui/components/ListGroup';
import { Screen } from '../../ui/components/Screen';
import { ScrollColumn } from '../../ui/components/ScrollColumn';
import { Text } from '../../ui/components/Text';
import { TopBar } from '../../ui/components/TopBar';
import { spacing, useLayout } from '../../ui/theme';
import { BackupPanel } from './BackupPanel';
import { RestorePanel } from './RestorePanel';

interface BackupScreenProps {
  readonly projects: readonly (Project | DamagedProject)[];
  readonly onShowProjects: () => void;
  readonly onBack: () => void;
}

/** Backs up all projects, and restores any backup. */
export function BackupScreen({ projects, onShowProjects, onBack }: BackupScreenProps): ReactNode {
  const { t } = useLingui();
  const projectIds = projects.map(({ id }) => id);
  const projectCount = projects.length;
  const date = formatLocalDate(new Date());
  const contentText = t`${plural(projectCount, {
    one: 'Saves your # project as a ZIP file. It doesn’t count as an export.',
    other: 'Saves your # projects as one ZIP file. It doesn’t count as an export.',
  })}`;

  return (
    <Screen>
      <TopBar title={t`Back up and restore`} onBack={onBack} />
      <ScrollColumn>
        <TaskCard
          title={t`Back up`}
          message={projectCount > 0 ? contentText : t`You have no projects to back up yet.`}
        >
          <BackupPanel
            request={{ projectIds, title: t`Photo CAD backup ${date}` }}
            hasPhotos={projects.some(({ type }) => type !== 'parametric')}
          />
        </TaskCard>
        <TaskCard
          title={t({ message: 'Restore', context: 'from a backup' })}
          message={t`Adds the projects from a backup file. Nothing on this phone is replaced: a project that you have changed since comes back as a copy.`}
        >
          <RestorePanel onShowProjects={onShowProjects} />
        </TaskCard>
      </ScrollColumn>
    </Screen>
  );
}

interface TaskCardProps {
  readonly title: string;
  readonly message: string;
  readonly children: ReactNode;
}

function TaskCard({ title, message, children }: TaskCardProps): ReactNode {
  const { panelPadding } = useLayout();

  return (
    <ListGroup>
      <View style={[styles.card, { padding: panelPadding }]}>
        <View style={styles.texts}>
          <Text role="heading" variant="headline">
            {title}
          </Text>
          <Text color="textSecondary">{message}</Text>
        </View>
        {children}
      </View>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  texts: { gap: spacing.xxs, paddingBottom: spacing.xxs },
});
