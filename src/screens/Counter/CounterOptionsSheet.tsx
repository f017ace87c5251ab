import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { ListRow, Sheet, Stepper, SwitchRow } from '../../../libs/components';
import { getLanguageDirection } from '../../../libs/core/language';
import { ARABIC_SCALE_PERCENT_RANGE } from '../../../libs/core/preferences/records';
import { useAppDispatch, useSettings } from '../../../libs/redux/hooks';
import { updateSettings } from '../../../libs/redux/records';
import { useFormatter } from '../../hooks';

interface CounterOptionsSheetProps {
  onEditList?: () => void;
  onClose: () => void;
  children?: ReactNode;
}

export function CounterOptionsSheet({
  onEditList,
  onClose,
  children,
}: CounterOptionsSheetProps): ReactElement {
  const { t, language } = useFormatter();
  const dispatch = useAppDispatch();
  const display = useSettings('dhikrDisplay');
  const percent = useSettings('appearance').arabicScalePercent;
  return (
    <Sheet title={t('counter.options')} onClose={onClose}>
      <View>
        {children}
        {getLanguageDirection(language) === 'ltr' && (
          <SwitchRow
            icon="alphabetical-variant"
            title={t('counter.transliteration')}
            isOn={display.showsTransliteration}
            onChange={showsTransliteration =>
              dispatch(updateSettings('dhikrDisplay', { showsTransliteration }))
            }
          />
        )}
        {language !== 'ar' && (
          <SwitchRow
            icon="translate"
            title={t('counter.meaning')}
            isOn={display.showsMeaning}
            onChange={showsMeaning =>
              dispatch(updateSettings('dhikrDisplay', { showsMeaning }))
            }
          />
        )}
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
        />
        {onEditList && (
          <ListRow
            icon="playlist-edit"
            title={t('lists.edit')}
            onPress={() => {
              onClose();
              onEditList();
            }}
          />
        )}
      </View>
    </Sheet>
  );
}
