import lookUpTimezone from '@photostructure/tz-lookup';
import {
  createLocationData,
  estimateDistanceKm,
  type LocationData,
  type Position,
} from '../../../libs/core/location';
import { getUtcOffsetMinutes, isKnownTimezone } from '../../../libs/core/time';
import type { ServiceContext } from '../context';
import { loadNearestCity } from './loadCities';

/** Within this distance, a city's own zone is more reliable than the compressed zone map. */
const ZONE_MAP_ERROR_KM = 15;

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
 * Returns one location per clock that typed coordinates may keep. There are two near a border,
 * where the zone map and the nearest city disagree.
 */
export async function describeTypedPosition(
  context: ServiceContext,
  position: Position,
): Promise<LocationData[]> {
  const mapTimezone = lookUpTimezone(position.lat, position.lng);
  const city = await loadNearestCity(context, position);
  const isCityNear =
    city && estimateDistanceKm(position, city) < ZONE_MAP_ERROR_KM;
  const timezones = new Set([
    isCityNear ? city.timezone : mapTimezone,
    city?.timezone ?? mapTimezone,
    mapTimezone,
  ]);
  const locations = await Promise.all(
    [...timezones].map(timezone =>
      describePosition(context, position, { timezone, source: 'search' }),
    ),
  );
  const now = context.platform.clock.getTime();
  const descriptions = locations.map(
    ({ name, timezone }) => `${name} ${getUtcOffsetMinutes(now, timezone)}`,
  );
  return locations.slice(0, new Set(descriptions).size);
}
