import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Spinner } from '../../ui/components/Spinner';
import { Text } from '../../ui/components/Text';
import { Touchable } from '../../ui/components/Touchable';
import { spacing, TOUCH_TARGET_SIZE } from '../../ui/theme';

interface TextLinkProps {
  readonly label: string;
  readonly role?: 'button' | 'link';
  readonly weight?: 500 | 600;
  readonly isLoading?: boolean;
  readonly onPress: () => void;
}

/** A small accent label with a full-size touch target. */
export function TextLink({
  label,
  role,
  weight,
  isLoading = false,
  onPress,
}: TextLinkProps): ReactNode {
  return (
    <Touchable
      role={role}
      accessibilityLabel={label}
      aria-busy={isLoading}
      disabled={isLoading}
      feedback="fade"
      onPress={() => onPress()}
      style={styles.link}
    >
      <Text variant="dimension" weight={weight} color="accent" style={styles.label}>
        {label}
      </Text>
      {isLoading && <Spinner color="accent" size={14} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xxs,
  },
  label: { flexShrink: 1 },
});
