import { useLingui } from '@lingui/react/macro';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';

import { useFormat } from '../../i18n/useFormat';
import { useLayoutDirection } from '../../i18n/useLayoutDirection';
import { Badge } from '../../ui/components/Badge';
import { Text } from '../../ui/components/Text';
import { Touchable } from '../../ui/components/Touchable';
import { radius, spacing } from '../../ui/theme';
import type { GridMetrics } from './computeGridMetrics';
import { PROJECT_ACTION_LABELS, PROJECT_TYPE_LABELS } from './projectLabels';
import { ProjectThumbnail } from './ProjectThumbnail';
import { ThumbnailFrame } from './ThumbnailFrame';
import { listAvailableActions, type ProjectActions } from './useProjectActions';
import type { ProjectEntry } from './useProjectList';

const LONG_PRESS_DELAY_MS = 400;

interface ProjectCardContentProps {
  readonly project: ProjectEntry;
  readonly metrics: GridMetrics;
}

interface ProjectCardProps extends ProjectCardContentProps {
  readonly actions: ProjectActions;
}

export function ProjectCard({ project, metrics, actions }: ProjectCardProps): ReactNode {
  const { t } = useLingui();
  const { detail, status } = useProjectDescription(project);
  const cardRef = useRef<View>(null);
  const availableActions = listAvailableActions(project);

  function measureCard(onMeasured: (frame: LayoutRectangle) => void): void {
    cardRef.current?.measure((_localX, _localY, width, height, x, y) =>
      onMeasured({ x, y, width, height }),
    );
  }

  // A rotation or a change of the phone's settings moves the card under its open menu.
  const direction = useLayoutDirection();
  const moveOpenMenu = useEffectEvent(() => {
    if (actions.isDialogOpen && actions.dialog?.project.id === project.id) {
      measureCard(actions.moveMenu);
    }
  });
  useEffect(() => moveOpenMenu(), [direction, metrics.cardWidth]);

  return (
    <View ref={cardRef} collapsable={false} style={{ width: metrics.cardWidth }}>
      <Touchable
        accessibilityLabel={project.name}
        aria-valuetext={status === null ? detail : `${detail}, ${status}`}
        accessibilityActions={availableActions.map((name) => ({
          name,
          label: t(PROJECT_ACTION_LABELS[name]),
        }))}
        onAccessibilityAction={({ nativeEvent }) => {
          const action = availableActions.find((name) => name === nativeEvent.actionName);
          if (action !== undefined) {
            actions.runAction(project, action);
          }
        }}
        feedback="fade"
        delayLongPress={LONG_PRESS_DELAY_MS}
        onPress={() => actions.openProject(project)}
        onLongPress={() => measureCard((frame) => actions.openMenu(project, frame))}
        style={styles.card}
      >
        <ProjectCardContent project={project} metrics={metrics} />
      </Touchable>
    </View>
  );
}

export function ProjectCardContent({ project, metrics }: ProjectCardContentProps): ReactNode {
  const { detail, status } = useProjectDescription(project);
  const isDamaged = project.type === 'damaged';

  return (
    <>
      <ThumbnailFrame cardHeight={metrics.thumbnailHeight}>
        <View style={[styles.picture, status !== null && styles.pictureBelowBadge]}>
          <ProjectThumbnail project={project} />
        </View>
        {status !== null && (
          <View style={styles.badge}>
            <Badge
              label={status}
              tone={isDamaged ? 'danger' : 'warning'}
              icon={isDamaged ? CircleAlert : TriangleAlert}
            />
          </View>
        )}
      </ThumbnailFrame>
      <View style={styles.caption}>
        <Text variant="bodyStrong" numberOfLines={1} hasOwnDirection>
          {project.name}
        </Text>
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
      </View>
    </>
  );
}

function useProjectDescription(project: ProjectEntry): { detail: string; status: string | null } {
  const { t } = useLingui();
  const format = useFormat();

  if (project.type === 'damaged') {
    return { detail: t`Can’t be opened`, status: t`Damaged` };
  }
  return {
    detail: `${t(PROJECT_TYPE_LABELS[project.type])} · ${format.formatDate(project.updatedAt)}`,
    status: project.calibrated ? null : t`Uncalibrated`,
  };
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, userSelect: 'none' },
  picture: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  pictureBelowBadge: { top: spacing.xl },
  badge: {
    position: 'absolute',
    top: spacing.sm,
    start: spacing.sm,
    end: spacing.sm,
    alignItems: 'flex-end',
  },
  caption: { paddingTop: spacing.sm, paddingBottom: spacing.xxs, paddingHorizontal: spacing.xxs },
});
