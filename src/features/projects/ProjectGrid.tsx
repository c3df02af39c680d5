import { useLingui } from '@lingui/react/macro';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { BottomPanel } from '../../ui/components/BottomPanel';
import { Button } from '../../ui/components/Button';
import { EmptyState } from '../../ui/components/EmptyState';
import { SearchField } from '../../ui/components/SearchField';
import { MAX_CONTENT_WIDTH, spacing, useLayout } from '../../ui/theme';
import { GRID_GAP, type GridMetrics } from './computeGridMetrics';
import { filterProjects } from './filterProjects';
import { ProjectCard } from './ProjectCard';
import type { ProjectActions } from './useProjectActions';
import type { ProjectEntry } from './useProjectList';

/** Screens of rows kept mounted. More would hold more thumbnails; fewer shows gaps in a fast scroll. */
const WINDOW_SCREEN_COUNT = 7;
/** From this width, a short screen puts the banner beside the search field instead of above it. */
const MIN_ONE_ROW_WIDTH = 660;

interface ProjectGridProps {
  readonly projects: readonly ProjectEntry[];
  readonly metrics: GridMetrics;
  readonly actions: ProjectActions;
  readonly banner?: ReactNode;
  readonly onNewPress: () => void;
}

/** The projects, above a panel with the search field and the New button. */
export function ProjectGrid({
  projects,
  metrics,
  actions,
  banner,
  onNewPress,
}: ProjectGridProps): ReactNode {
  const { t } = useLingui();
  const { isLargeText, isShort, width, panelPadding, sideInset } = useLayout();
  const isPanelOneRow = isShort && width >= MIN_ONE_ROW_WIDTH;
  const listRef = useRef<FlatList<ProjectEntry>>(null);
  const [query, setQuery] = useState('');
  const [coveredHeight, setCoveredHeight] = useState(0);
  const matches = useMemo(() => filterProjects(projects, query), [projects, query]);
  const searchText = query.trim();

  // A new or edited project becomes the first one, and new search results start at the top.
  const firstMatchId = matches.at(0)?.id;
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [firstMatchId]);

  return (
    <>
      <FlatList
        ref={listRef}
        // FlatList cannot change numColumns while it is mounted.
        key={metrics.columnCount}
        numColumns={metrics.columnCount}
        data={matches}
        keyExtractor={(project) => project.id}
        renderItem={({ item }) => (
          <ProjectCard project={item} metrics={metrics} actions={actions} />
        )}
        initialNumToRender={5}
        windowSize={WINDOW_SCREEN_COUNT}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        columnWrapperStyle={metrics.columnCount > 1 ? styles.row : undefined}
        contentContainerStyle={[
          styles.content,
          {
            paddingHorizontal: panelPadding + sideInset,
            paddingBottom: coveredHeight + spacing.lg,
          },
        ]}
        ListEmptyComponent={
          <View style={styles.noResults}>
            <EmptyState
              titleVariant="headline"
              title={t`No projects match “${searchText}”`}
              action={
                <Button
                  variant="text"
                  isCompact
                  label={t`Clear search`}
                  onPress={() => setQuery('')}
                />
              }
            />
          </View>
        }
      />
      <BottomPanel onCoveredHeightChange={setCoveredHeight}>
        <View style={isPanelOneRow && [styles.widePanel, { paddingStart: panelPadding }]}>
          {banner}
          <View
            style={[
              styles.controls,
              isPanelOneRow && styles.flexible,
              !isLargeText && styles.controlRow,
              { paddingTop: panelPadding, paddingHorizontal: panelPadding },
            ]}
          >
            <View style={[styles.controlRow, !isLargeText && styles.flexible]}>
              <SearchField label={t`Search projects`} value={query} onChangeText={setQuery} />
            </View>
            <Button icon={Plus} label={t`New`} onPress={onNewPress} style={styles.newButton} />
          </View>
        </View>
      </BottomPanel>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: GRID_GAP, paddingTop: spacing.sm },
  row: { gap: GRID_GAP },
  noResults: { flex: 1, justifyContent: 'center' },
  widePanel: { flexDirection: 'row', justifyContent: 'center' },
  controls: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: spacing.sm,
  },
  controlRow: { flexDirection: 'row' },
  flexible: { flex: 1 },
  newButton: { minWidth: 100 },
});
