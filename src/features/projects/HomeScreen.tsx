import { useLingui } from '@lingui/react/macro';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Project } from '../../storage/ProjectRepository';
import { BottomSheet } from '../../ui/components/BottomSheet';
import { Button } from '../../ui/components/Button';
import { LoadingState } from '../../ui/components/LoadingState';
import { Screen } from '../../ui/components/Screen';
import { ScreenMessage } from '../../ui/components/ScreenMessage';
import { Text } from '../../ui/components/Text';
import { useTopPadding } from '../../ui/components/TopBar';
import { LARGE_TEXT_FONT_SCALE, spacing, TOUCH_TARGET_SIZE, useLayout } from '../../ui/theme';
import { computeGridMetrics } from './computeGridMetrics';
import { EmptyHome, type SampleAction } from './EmptyHome';
import { ProjectDialogs } from './ProjectDialogs';
import { ProjectGrid } from './ProjectGrid';
import { ProjectTypeList, type CreateOption } from './ProjectTypeList';
import { useProjectActions, type ProjectStep } from './useProjectActions';
import { useProjectList } from './useProjectList';

interface HomeScreenProps {
  /** False while another screen covers this one. */
  readonly isFocused: boolean;
  readonly createOptions: readonly CreateOption[];
  readonly sample: SampleAction;
  /** A button at the end of the title row. */
  readonly headerAction?: ReactNode;
  /** Shown above the search row, once there is a project. */
  readonly banner?: ReactNode;
  readonly onOpenProject: (project: Project, step: ProjectStep) => void;
}

export function HomeScreen({
  isFocused,
  createOptions,
  sample,
  headerAction,
  banner,
  onOpenProject,
}: HomeScreenProps): ReactNode {
  const { t } = useLingui();
  const layout = useLayout();
  const paddingTop = useTopPadding();
  // The sample's project is stored before its screen opens, and must not replace the empty state.
  const projectList = useProjectList(isFocused && !sample.isLoading);
  const actions = useProjectActions(onOpenProject);
  const [isNewSheetOpen, setIsNewSheetOpen] = useState(false);
  const sideMargin = layout.sideInset + layout.panelPadding;
  const metrics = computeGridMetrics(layout.width - 2 * sideMargin, layout);

  function startProject(option: CreateOption): void {
    setIsNewSheetOpen(false);
    option.onCreate();
  }

  function renderContent(): ReactNode {
    if (projectList.isPending) {
      return <LoadingState accessibilityLabel={t`Loading projects`} />;
    }
    if (projectList.isError) {
      return (
        <ScreenMessage
          icon={CircleAlert}
          title={t`Couldn’t load your projects`}
          message={t`They are still on this phone. Try again, or restart the app.`}
          action={
            <Button
              label={t`Try again`}
              isLoading={projectList.isFetching}
              onPress={() => void projectList.refetch()}
            />
          }
        />
      );
    }
    if (projectList.data.length === 0) {
      return <EmptyHome createOptions={createOptions} sample={sample} />;
    }
    return (
      <ProjectGrid
        projects={projectList.data}
        metrics={metrics}
        actions={actions}
        banner={banner}
        onNewPress={() => setIsNewSheetOpen(true)}
      />
    );
  }

  const overlays = (
    <>
      <BottomSheet
        isOpen={isNewSheetOpen}
        title={t`New project`}
        onClose={() => setIsNewSheetOpen(false)}
      >
        <ProjectTypeList options={createOptions} onSelect={startProject} />
      </BottomSheet>
      <ProjectDialogs actions={actions} metrics={metrics} />
    </>
  );

  return (
    <Screen overlays={overlays}>
      <View style={[styles.content, { paddingTop }]}>
        <View testID="top-bar" style={[styles.header, { marginHorizontal: sideMargin }]}>
          <Text
            role="heading"
            variant="display"
            maxFontSizeMultiplier={LARGE_TEXT_FONT_SCALE}
            style={styles.title}
          >{t`Projects`}</Text>
          {headerAction}
        </View>
        {renderContent()}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  header: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: spacing.md,
  },
  title: { flex: 1, paddingStart: spacing.xxs },
});
