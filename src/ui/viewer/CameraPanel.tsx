import { useLingui } from '@lingui/react/macro';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../components/Button';
import { Grid } from '../components/Grid';
import type { IconComponent } from '../components/Icon';
import { IconButton } from '../components/IconButton';
import { SegmentedControl } from '../components/SegmentedControl';
import { useAndroidBack } from '../components/useAndroidBack';
import { radius, spacing, useLayout } from '../theme';
import {
  DIRECTIONS,
  DRAG_COMMANDS,
  SIDE_COMMANDS,
  ZOOM_COMMANDS,
  type CameraCommand,
} from './cameraCommands';
import type { CameraController } from './CameraController';

const ARROW_ICONS = { left: ArrowLeft, up: ArrowUp, down: ArrowDown, right: ArrowRight };

interface CameraPanelProps {
  readonly camera: CameraController;
  readonly onClose: () => void;
}

/** The rows of a tool panel that turn, move and zoom the 3D view without a gesture. */
export function CameraPanel({ camera, onClose }: CameraPanelProps): ReactNode {
  const { t } = useLingui();
  const { isLargeText } = useLayout();
  const [arrowMode, setArrowMode] = useState<keyof typeof DRAG_COMMANDS>('orbit');
  useAndroidBack(true, onClose);
  // Opposite sides share a row of two columns, or a column of two rows.
  const sides = isLargeText
    ? SIDE_COMMANDS.flat()
    : [0, 1].flatMap((rowIndex) => SIDE_COMMANDS.map((pair) => pair[rowIndex]));

  function renderIconButton(
    { name, label, runCommand }: CameraCommand,
    icon: IconComponent,
  ): ReactNode {
    return (
      <IconButton
        key={name}
        variant="muted"
        icon={icon}
        accessibilityLabel={t(label)}
        onPress={() => runCommand(camera)}
      />
    );
  }

  return (
    <>
      <View style={styles.row}>
        <SegmentedControl
          accessibilityLabel={t`Arrows`}
          segments={[
            { value: 'orbit', label: t({ message: 'Turn', context: 'the 3D view' }) },
            { value: 'pan', label: t({ message: 'Move', context: 'the 3D view' }) },
          ]}
          value={arrowMode}
          onChange={setArrowMode}
          style={styles.modes}
        />
        <Button isCompact variant="secondary" label={t`Done`} onPress={onClose} />
      </View>
      <View style={[styles.row, { direction: 'ltr' }]}>
        <View style={styles.group}>
          {DIRECTIONS.map((direction) =>
            renderIconButton(DRAG_COMMANDS[arrowMode][direction], ARROW_ICONS[direction]),
          )}
        </View>
        <View style={styles.group}>
          {renderIconButton(ZOOM_COMMANDS.out, ZoomOut)}
          {renderIconButton(ZOOM_COMMANDS.in, ZoomIn)}
        </View>
      </View>
      <Grid columnCount={isLargeText ? 2 : 3}>
        {sides.map(({ name, label, runCommand }) => (
          <Button
            key={name}
            isCompact
            variant="secondary"
            label={t(label)}
            onPress={() => runCommand(camera)}
            style={styles.side}
          />
        ))}
      </Grid>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  modes: { flex: 1, marginEnd: spacing.md },
  group: { flexDirection: 'row', gap: spacing.xs },
  side: { paddingHorizontal: spacing.xxs, borderRadius: radius.field },
});
