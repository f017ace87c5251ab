import type { ReactElement } from 'react';
import { COMPASS_STATES } from '../../platform/compass';
import { SelectField, useSetting, type PanelSectionProps } from './fields';

export function CompassSection({ controls }: PanelSectionProps): ReactElement {
  const heading = useSetting(controls.magneticHeading);
  const isRunning = useSetting(controls.isCompassRunning);
  return (
    <fieldset>
      <legend>Compass ({isRunning ? 'running' : 'stopped'})</legend>
      <label>
        Magnetic heading {heading}°
        <input
          type="range"
          min={0}
          max={359}
          value={heading}
          onChange={event =>
            controls.magneticHeading.set(event.target.valueAsNumber)
          }
        />
      </label>
      <SelectField
        label="Sensor"
        setting={controls.compassState}
        options={COMPASS_STATES}
      />
    </fieldset>
  );
}
