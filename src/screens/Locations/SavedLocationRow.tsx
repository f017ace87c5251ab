import type { ReactElement } from 'react';
import {
  Column,
  Icon,
  IconButton,
  ListRow,
  Row,
  useToast,
} from '../../../libs/components';
import { isolateText } from '../../../libs/core/language';
import {
  getLocationName,
  type SavedLocation,
} from '../../../libs/core/location';
import { useAppDispatch } from '../../../libs/redux/hooks';
import { activateLocation, deleteLocation } from '../../../libs/redux/location';
import { writeRecords } from '../../../libs/redux/records';
import { useFormatter } from '../../hooks';

interface SavedLocationRowProps {
  location: SavedLocation;
  isActive: boolean;
  onActivated: () => void;
}

export function SavedLocationRow({
  location,
  isActive,
  onActivated,
}: SavedLocationRowProps): ReactElement {
  const { t, language } = useFormatter();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const name = getLocationName(location, language);
  const isGps = location.source === 'gps';
  const method = t(`methods.${location.settings.method}`);

  const handleActivate = (): void => {
    dispatch(activateLocation(location.id));
    onActivated();
  };
  const handleDelete = (): void => {
    const undoChanges = dispatch(deleteLocation(location.id));
    showToast({
      message: t('location.deleted', { name: isolateText(name) }),
      action: {
        label: t('common.undo'),
        onPress: () => dispatch(writeRecords(undoChanges)),
      },
    });
  };

  return (
    <Row gap="small">
      <Column isFlexible>
        <ListRow
          testID="saved-location"
          role="radio"
          aria-checked={isActive}
          icon={isGps ? 'crosshairs-gps' : 'map-marker'}
          title={name}
          subtitle={
            isGps ? `${t('location.followsDevice')} · ${method}` : method
          }
          accessory={isActive && <Icon name="check-circle" color="accent" />}
          onPress={handleActivate}
        />
      </Column>
      <IconButton
        icon="trash-can-outline"
        color="secondaryText"
        label={t('location.delete', { name })}
        onPress={handleDelete}
      />
    </Row>
  );
}
