import type { ComponentProps, ReactNode } from 'react';

import { SettingsRow } from '../../../ui/components/SettingsRow';
import { Switch } from '../../../ui/components/Switch';

interface SwitchRowProps extends Omit<ComponentProps<typeof Switch>, 'accessibilityLabel'> {
  readonly title: string;
  readonly detail: string;
}

export function SwitchRow({ title, detail, ...switchProps }: SwitchRowProps): ReactNode {
  const control = <Switch accessibilityLabel={title} {...switchProps} />;
  return <SettingsRow title={title} detail={detail} control={control} />;
}
