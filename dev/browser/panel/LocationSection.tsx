import type { ReactElement } from 'react';
import { formatPosition } from '../../../libs/core/location';
import {
  SAMPLE_POSITIONS,
  type SamplePositionName,
} from '../../platform/location';
import { SelectField, useSetting, type PanelSectionProps } from './fields';

export function LocationSection({ controls }: PanelSectionProps): ReactElement {
  const moveAndResume = (name: SamplePositionName): void => {
    controls.moveDevice(name);
    controls.isForeground.set(true);
  };
  return (
    <fieldset>
      <legend>
        Location ({formatPosition(useSetting(controls.position), 2)})
      </legend>
      <SelectField
        label="Location permission"
        setting={controls.locationPermission}
        options={['undetermined', 'granted', 'denied', 'blocked']}
      />
      <SelectField
        label="Answer to the location prompt"
        setting={controls.locationPromptAnswer}
        options={['allow', 'deny']}
      />
      <SelectField
        label="Location services"
        setting={controls.locationService}
        options={['on', 'off', 'noSignal']}
      />
      <div>
        {(Object.keys(SAMPLE_POSITIONS) as SamplePositionName[]).map(name => (
          <button key={name} onClick={() => moveAndResume(name)}>
            {name}
          </button>
        ))}
      </div>
    </fieldset>
  );
}
