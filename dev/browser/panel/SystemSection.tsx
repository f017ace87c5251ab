import type { ReactElement } from 'react';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../libs/core/time';
import {
  CheckboxField,
  SelectField,
  useSetting,
  type PanelSectionProps,
} from './fields';

const CLOCK_STEPS_MS = {
  '+10 min': 10 * MINUTE_MS,
  '+1 hour': HOUR_MS,
  '+1 day': DAY_MS,
};

export function SystemSection({ controls }: PanelSectionProps): ReactElement {
  const { clock } = controls;
  const request = useSetting(controls.lastSystemRequest);
  return (
    // A phone's settings change while the app is away, so each change ends with a resume.
    <fieldset
      onChange={() => controls.isForeground.set(controls.isForeground.get())}
    >
      <legend>Device ({controls.os})</legend>
      <label>
        Set clock (UTC)
        <input
          type="datetime-local"
          onChange={event =>
            event.target.value && clock.setTime(event.target.valueAsNumber)
          }
        />
      </label>
      <div>
        {Object.entries(CLOCK_STEPS_MS).map(([label, stepMs]) => (
          <button
            key={label}
            onClick={() => clock.setTime(clock.getTime() + stepMs)}
          >
            {label}
          </button>
        ))}
        <button onClick={() => clock.setTime(Date.now())}>Real</button>
      </div>
      <SelectField
        label="Time zone"
        setting={controls.timezone}
        options={Intl.supportedValuesOf('timeZone')}
      />
      <CheckboxField label="24-hour clock" setting={controls.uses24HourClock} />
      <CheckboxField label="Foreground" setting={controls.isForeground} />
      <CheckboxField label="Network" setting={controls.isOnline} />
      <SelectField
        label="Storage"
        setting={controls.storageState}
        options={['working', 'full', 'unreadable']}
      />
      {request && <pre dir="auto">{`${request.kind}\n${request.text}`}</pre>}
    </fieldset>
  );
}
