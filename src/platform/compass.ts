export type CompassCapabilities = object;
