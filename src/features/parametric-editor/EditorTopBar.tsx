import { useLingui } from '@lingui/react/macro';
import { memo, type ReactNode } from 'react';

import type { PresetId } from '../../core/presets/parametricModel';
import { TopBarBacking } from '../../ui/canvas/TopBarBacking';
import { Button } from '../../ui/components/Button';
import { TopBar, useTopBarHeight } from '../../ui/components/TopBar';
import type { EditorTab } from './EditorTabBar';
import { PRESET_LABELS } from './labels';

interface EditorTopBarProps {
  readonly name: string;
  readonly preset: PresetId;
  readonly tab: EditorTab;
  readonly onBack: () => void;
  readonly onExport: () => void;
}

export const EditorTopBar = memo(function EditorTopBar({
  name,
  preset,
  tab,
  onBack,
  onExport,
}: EditorTopBarProps): ReactNode {
  const { t } = useLingui();
  const presetLabel = t(PRESET_LABELS[preset]);
  const kind = name.startsWith(presetLabel) ? t`Parametric` : t`Parametric · ${presetLabel}`;

  return (
    <>
      <TopBarBacking topBarHeight={useTopBarHeight()} />
      <TopBar
        title={tab === 'print' ? t`Print helper` : name}
        subtitle={tab === 'print' ? name : kind}
        onBack={onBack}
        action={<Button isCompact label={t`Export`} onPress={onExport} />}
      />
    </>
  );
});
