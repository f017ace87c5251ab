import { useState, type ReactElement } from 'react';
import { ChoiceList, type ChoiceProps } from './ChoiceList';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

/** A sheet of options that closes once one is chosen. */
export function ChoiceSheet<Value extends string | number>({
  onChange,
  onClose,
  ...props
}: ChoiceProps<Value> & { onClose: () => void }): ReactElement {
  return (
    <Sheet title={props.label} onClose={onClose}>
      <ChoiceList
        {...props}
        onChange={value => {
          onChange(value);
          onClose();
        }}
      />
    </Sheet>
  );
}

/** A settings row that names the current option and opens the others in a sheet. */
export function ChoiceRow<Value extends string | number>({
  icon,
  testID,
  ...props
}: ChoiceProps<Value> & { icon?: IconName }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={icon}
        testID={testID}
        title={props.label}
        subtitle={
          props.options.find(option => option.value === props.value)?.label
        }
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ChoiceSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
