export * from './formatter';
export * from './i18n';
export * from './prayerNames';
