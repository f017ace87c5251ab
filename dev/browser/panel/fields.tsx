import { useSyncExternalStore, type ReactElement } from 'react';
import type { DevControls } from '../../platform';
import type { DevSetting } from '../../platform/device';

export interface PanelSectionProps {
  controls: DevControls;
}

interface FieldProps<Value> {
  label: string;
  setting: DevSetting<Value>;
}

export function useSetting<Value>(setting: DevSetting<Value>): Value {
  return useSyncExternalStore(setting.subscribe, setting.get);
}

export function CheckboxField({
  label,
  setting,
}: FieldProps<boolean>): ReactElement {
  return (
    <label>
      {label}
      <input
        type="checkbox"
        checked={useSetting(setting)}
        onChange={event => setting.set(event.target.checked)}
      />
    </label>
  );
}

export function SelectField<Value extends string>({
  label,
  setting,
  options,
}: FieldProps<Value> & { options: readonly Value[] }): ReactElement {
  const value = useSetting(setting);
  return (
    <label>
      {label}
      <select
        value={value}
        style={{ maxWidth: 170 }}
        onChange={event => setting.set(event.target.value as Value)}
      >
        {[...new Set([...options, value])].map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}
