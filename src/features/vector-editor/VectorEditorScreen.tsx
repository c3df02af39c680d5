import { useLingui } from '@lingui/react/macro';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DamagedProjectError } from '../../storage/DamagedProjectError';
import { Button } from '../../ui/components/Button';
import { EmptyState } from '../../ui/components/EmptyState';
import { LoadingState } from '../../ui/components/LoadingState';
import { Screen } from '../../ui/components/Screen';
import { TopBar } from '../../ui/components/TopBar';
import { useVectorProject } from './useVectorProject';
import { VectorEditor, type VectorEditorNavigation } from './VectorEditor';

interface VectorEditorScreenProps extends VectorEditorNavigation {
  readonly projectId: string;
}

export function VectorEditorScreen({
  projectId,
  ...navigation
}: VectorEditorScreenProps): ReactNode {
  const { t } = useLingui();
  const { project, error, reloadProject } = useVectorProject(projectId);

  if (project) {
    return <VectorEditor key={project.id} project={project} {...navigation} />;
  }
  const isDamaged = error instanceof DamagedProjectError;
  return (
    <Screen background="canvas">
      <TopBar title="" onBack={navigation.onBack} />
      <View style={styles.content}>
        {error ? (
          <EmptyState
            icon={FileX}
            title={t`This project can’t be opened`}
            message={
              isDamaged
                ? t`Its saved data is damaged. Your other projects aren’t affected.`
                : t`Nothing was changed. Try again.`
            }
            action={
              isDamaged ? (
                <Button label={t`Back to projects`} onPress={navigation.onBack} />
              ) : (
                <Button label={t`Retry`} onPress={reloadProject} />
              )
            }
          />
        ) : (
          <LoadingState accessibilityLabel={t`Opening the project`} />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
