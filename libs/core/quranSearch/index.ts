export * from './excerpt';
export * from './files';
export * from './matchAyat';
export * from './query';
export * from './surahNames';
