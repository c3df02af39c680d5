import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { Preferences } from '../../storage/PreferenceStore';

type Appearance = Preferences['appearance'];

export const APPEARANCES: readonly Appearance[] = ['system', 'light', 'dark'];

export const APPEARANCE_LABELS: Readonly<Record<Appearance, MessageDescriptor>> = {
  system: msg({ message: 'System', context: 'appearance' }),
  light: msg({ message: 'Light', context: 'appearance' }),
  dark: msg({ message: 'Dark', context: 'appearance' }),
};
