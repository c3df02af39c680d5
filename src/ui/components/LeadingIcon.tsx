import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { typography, useLayout, type TextVariant } from '../theme';
import { Icon } from './Icon';

interface LeadingIconProps extends ComponentProps<typeof Icon> {
  /** The variant of the first line of the text that follows the icon. */
  readonly textVariant: TextVariant;
}

/** An icon that is centred on the first line of a paragraph at every text size. */
export function LeadingIcon({ textVariant, ...iconProps }: LeadingIconProps): ReactNode {
  const { fontScale } = useLayout();

  return (
    <View style={[styles.frame, { height: typography[textVariant].lineHeight * fontScale }]}>
      <Icon {...iconProps} />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { justifyContent: 'center' } });
