import type { IconName } from '../../../libs/components';
import type { FastingStatus, FastReason } from '../../../libs/core/calendar';
import type { ColorName } from '../../../libs/styles';

/** Shapes differ as well as colours, so that colour is never the only signal. */
export const REASON_ICONS: Record<FastReason, IconName> = {
  eidAlFitr: 'gift-outline',
  eidAlAdha: 'gift-outline',
  tashriq: 'silverware-fork-knife',
  ramadan: 'star-crescent',
  arafah: 'star',
  ashura: 'star',
  tasua: 'star-outline',
  shawwal: 'star-outline',
  whiteDays: 'circle-outline',
  monday: 'circle-medium',
  thursday: 'circle-medium',
};

export const STATUS_COLORS: Record<
  FastingStatus,
  { color: ColorName; background: ColorName }
> = {
  forbidden: { color: 'danger', background: 'dangerTint' },
  obligatory: { color: 'warning', background: 'warningTint' },
  recommended: { color: 'accent', background: 'accentTint' },
  none: { color: 'text', background: 'card' },
};
