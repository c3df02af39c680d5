import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListGroup } from '../../ui/components/ListGroup';
import { SelectionMark } from '../../ui/components/SelectionMark';
import { SettingsRow } from '../../ui/components/SettingsRow';
import { Touchable } from '../../ui/components/Touchable';
import { spacing } from '../../ui/theme';

export interface Choice<Value> {
  readonly value: Value;
  readonly label: string;
  readonly detail?: string;
}

interface ChoiceListProps<Value> {
  readonly choices: readonly Choice<Value>[];
  readonly value: Value;
  readonly onChange: (value: Value) => void;
}

/** A list of radio buttons. */
export function ChoiceList<Value>({ choices, value, onChange }: ChoiceListProps<Value>): ReactNode {
  return (
    <View role="radiogroup">
      <ListGroup>
        {choices.map((choice) => (
          <Touchable
            key={choice.label}
            role="radio"
            accessibilityLabel={choice.label}
            accessibilityHint={choice.detail}
            aria-checked={choice.value === value}
            feedback="row"
            onPress={() => onChange(choice.value)}
            style={styles.choice}
          >
            <SettingsRow
              title={choice.label}
              detail={choice.detail}
              control={<SelectionMark kind="radio" isChecked={choice.value === value} />}
            />
          </Touchable>
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({ choice: { paddingEnd: spacing.xxs } });
