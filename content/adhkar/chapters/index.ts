import type { ChapterDefinition } from '../definitions';
import { AFTER_PRAYER_CHAPTERS } from './afterPrayer';
import { MORNING_EVENING_CHAPTERS } from './morningEvening';
import { SLEEP_CHAPTERS } from './sleep';

/** In the book's order. */
export const CHAPTERS: ChapterDefinition[] = [
  ...AFTER_PRAYER_CHAPTERS,
  ...MORNING_EVENING_CHAPTERS,
  ...SLEEP_CHAPTERS,
];
