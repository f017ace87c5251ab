declare module 'magvar' {
  /** Returns the WMM2025 declination in degrees, east positive. */
  export function magvar(
    latitude: number,
    longitude: number,
    altitudeKm: number,
    when: Date,
  ): number;
}
