export type LocationCapabilities = object;
