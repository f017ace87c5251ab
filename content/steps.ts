import type { Downloads } from './downloads';

export interface ContentStep {
  name: string;
  /** Source directories, relative to the project, whose change makes the output stale. */
  inputDirectories: string[];
  /** Directories under `content/generated` that only this step writes. */
  outputDirectories: string[];
  /** Steps load lazily: an up-to-date build reads none of their large sources. */
  load: () => Promise<{
    runStep: (downloads: Downloads) => void | Promise<void>;
  }>;
}

export const CONTENT_STEPS: ContentStep[] = [
  {
    name: 'fonts',
    inputDirectories: ['content/fonts'],
    outputDirectories: ['assets/fonts'],
    load: () => import('./fonts/step'),
  },
  {
    name: 'cities',
    inputDirectories: [
      'content/cities',
      'libs/core/cities',
      'libs/core/search',
    ],
    outputDirectories: ['assets/data/cities'],
    load: () => import('./cities/step'),
  },
  {
    name: 'adhkar',
    inputDirectories: [
      'content/adhkar',
      'content/sources',
      'libs/core/catalog',
      'libs/core/quran',
      'libs/core/search',
    ],
    outputDirectories: ['assets/data/adhkar'],
    load: () => import('./adhkar/step'),
  },
  {
    name: 'daily',
    inputDirectories: [
      'content/daily',
      'content/adhkar',
      'content/sources',
      'libs/core/daily',
      'libs/core/quran',
    ],
    outputDirectories: ['assets/data/daily'],
    load: () => import('./daily/step'),
  },
  {
    name: 'quran',
    inputDirectories: ['content/quran', 'content/sources', 'libs/core/quran'],
    outputDirectories: ['assets/data/quran'],
    load: () => import('./quran/step'),
  },
  {
    name: 'tafsir',
    inputDirectories: [
      'content/tafsir',
      'content/quran',
      'content/sources',
      'libs/core/quran',
    ],
    outputDirectories: ['assets/data/tafsir'],
    load: () => import('./tafsir/step'),
  },
  {
    name: 'quranSearch',
    inputDirectories: [
      'content/quranSearch',
      'libs/core/quran',
      'content/sources',
      'libs/core/quranSearch',
      'libs/core/search',
    ],
    outputDirectories: ['assets/data/quranSearch'],
    load: () => import('./quranSearch/step'),
  },
  {
    name: 'voices',
    inputDirectories: ['content/voices', 'content/audio', 'libs/core/api'],
    outputDirectories: ['voices', 'sounds/athan'],
    load: () => import('./voices/step'),
  },
  {
    name: 'hadith',
    inputDirectories: [
      'content/hadith',
      'content/adhkar',
      'content/audio',
      'libs/core/hadith',
    ],
    outputDirectories: ['assets/data/hadith', 'sounds/hadith'],
    load: () => import('./hadith/step'),
  },
  {
    name: 'credits',
    inputDirectories: ['content/credits', 'libs/core/credits'],
    outputDirectories: ['assets/data/credits'],
    load: () => import('./credits/step'),
  },
];
