import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { ListRow } from './ListRow';

export interface ChoiceOption<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
}

export interface ChoiceProps<Value> {
  /** The name of the group, for screen readers. */
  label: string;
  options: readonly ChoiceOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  testID?: string;
}

export function ChoiceList<Value extends string | number>(
  props: ChoiceProps<Value>,
): ReactElement {
  return (
    <View role="radiogroup" aria-label={props.label} testID={props.testID}>
      {props.options.map(({ value, label, description, icon }) => (
        <ListRow
          key={value}
          role="radio"
          aria-checked={value === props.value}
          title={label}
          subtitle={description}
          icon={icon}
          onPress={() => props.onChange(value)}
          accessory={
            value === props.value ? (
              <Icon name="check-circle" color="accent" />
            ) : (
              <Icon name="circle-outline" color="secondaryText" />
            )
          }
        />
      ))}
    </View>
  );
}
