import lookUpTimezone from '@photostructure/tz-lookup';
import {
  createLocationData,
  type LocationData,
  type Position,
} from '../../../libs/core/location';
import { isKnownTimezone } from '../../../libs/core/time';
import type { ServiceContext } from '../context';
import { loadNearestCity } from './loadCities';

async function describePosition(
  context: ServiceContext,
  position: Position,
  fields: Pick<LocationData, 'timezone' | 'source'>,
): Promise<LocationData> {
  return createLocationData(
    position,
    await loadNearestCity(context, position, fields.timezone),
    fields,
  );
}

/** The zone is the device's, so that the times agree with its clock. */
export function describeDevicePosition(
  context: ServiceContext,
  position: Position,
): Promise<LocationData> {
  const deviceTimezone = context.platform.locale.getTimezone();
  const timezone = isKnownTimezone(deviceTimezone)
    ? deviceTimezone
    : lookUpTimezone(position.lat, position.lng);
  return describePosition(context, position, { timezone, source: 'gps' });
}

/**
 * Returns one location per time zone that typed coordinates may lie in. There are two near a
 * border, where the zone map and the nearest city disagree.
 */
export async function describeTypedPosition(
  context: ServiceContext,
  position: Position,
): Promise<LocationData[]> {
  const mapTimezone = lookUpTimezone(position.lat, position.lng);
  const cityTimezone =
    (await loadNearestCity(context, position))?.timezone ?? mapTimezone;
  return Promise.all(
    [...new Set([cityTimezone, mapTimezone])].map(timezone =>
      describePosition(context, position, { timezone, source: 'search' }),
    ),
  );
}
