export { GPS_LOCATION_ID } from './records';
export * from './savedLocation';
