import { useLingui } from '@lingui/react/macro';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ProjectType } from '../../storage/ProjectRepository';
import { Icon } from '../../ui/components/Icon';
import { ListGroup } from '../../ui/components/ListGroup';
import { Text } from '../../ui/components/Text';
import { Touchable } from '../../ui/components/Touchable';
import { spacing } from '../../ui/theme';
import { PROJECT_TYPE_LABELS } from './projectLabels';
import { ThumbnailFrame } from './ThumbnailFrame';

/** One way to start a project. */
export interface CreateOption {
  readonly type: ProjectType;
  readonly detail: string;
  readonly artwork: ReactNode;
  readonly onCreate: () => void;
}

interface ProjectTypeListProps {
  readonly options: readonly CreateOption[];
  readonly onSelect: (option: CreateOption) => void;
}

export function ProjectTypeList({ options, onSelect }: ProjectTypeListProps): ReactNode {
  const { t } = useLingui();

  return (
    <ListGroup>
      {options.map((option) => {
        const title = t(PROJECT_TYPE_LABELS[option.type]);
        return (
          <Touchable
            key={option.type}
            accessibilityLabel={title}
            accessibilityHint={option.detail}
            feedback="row"
            onPress={() => onSelect(option)}
            style={styles.row}
          >
            <ThumbnailFrame>{option.artwork}</ThumbnailFrame>
            <View style={styles.texts}>
              <Text variant="headline">{title}</Text>
              <Text variant="caption" color="textSecondary">
                {option.detail}
              </Text>
            </View>
            <Icon icon={ChevronRight} color="textSecondary" isDirectional />
          </Touchable>
        );
      })}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 80,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    paddingEnd: spacing.md,
  },
  texts: { flex: 1 },
});
