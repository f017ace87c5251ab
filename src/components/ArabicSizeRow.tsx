import type { ReactElement, ReactNode } from 'react';
import { ListRow, Stepper } from '../../libs/components';
import { ARABIC_SCALE_PERCENT_RANGE } from '../../libs/core/preferences/records';
import { useAppDispatch, useSettings } from '../../libs/redux/hooks';
import { updateSettings } from '../../libs/redux/records';
import { useFormatter } from '../hooks';

/** Sets the size of recited Arabic. `children` is a preview below the row. */
export function ArabicSizeRow({
  children,
}: {
  children?: ReactNode;
}): ReactElement {
  const { t } = useFormatter();
  const dispatch = useAppDispatch();
  const percent = useSettings('appearance').arabicScalePercent;
  return (
    <ListRow
      icon="abjad-arabic"
      title={t('settings.arabicSize')}
      accessory={
        <Stepper
          {...ARABIC_SCALE_PERCENT_RANGE}
          label={t('settings.arabicSize')}
          value={percent}
          valueText={t('common.percent', { percent })}
          onChange={arabicScalePercent =>
            dispatch(updateSettings('appearance', { arabicScalePercent }))
          }
        />
      }
    >
      {children}
    </ListRow>
  );
}
