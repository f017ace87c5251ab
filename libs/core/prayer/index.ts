export * from './calculateDayTimes';
export * from './schedule';
export * from './settings';
export * from './suggestPrayerSettings';
