export type AlertCapabilities = object;
