import { useLingui } from '@lingui/react/macro';
import Printer from 'lucide-react-native/icons/printer';
import Shapes from 'lucide-react-native/icons/shapes';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { memo, type ReactNode } from 'react';

import { ToolTabBar } from '../../ui/components/ToolTabBar';

export type EditorTab = 'preset' | 'dimensions' | 'print';

interface EditorTabBarProps {
  readonly value: EditorTab;
  readonly onChange: (tab: EditorTab) => void;
}

export const EditorTabBar = memo(function EditorTabBar(props: EditorTabBarProps): ReactNode {
  const { t } = useLingui();
  return (
    <ToolTabBar
      {...props}
      tabs={[
        { value: 'preset', label: t`Preset`, icon: Shapes },
        { value: 'dimensions', label: t`Dimensions`, icon: SlidersHorizontal },
        { value: 'print', label: t`Print`, icon: Printer },
      ]}
    />
  );
});
