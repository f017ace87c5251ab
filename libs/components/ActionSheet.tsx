import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Action } from './Button';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface MenuAction extends Action {
  icon: IconName;
  isDestructive?: boolean;
}

interface ActionSheetProps {
  title: string;
  actions: readonly MenuAction[];
  /** Called before the chosen action, and on dismissal. */
  onClose: () => void;
}

export function ActionSheet({
  title,
  actions,
  onClose,
}: ActionSheetProps): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <View>
        {actions.map(({ label, onPress, ...rowProps }) => (
          <ListRow
            key={label}
            {...rowProps}
            title={label}
            accessory={false}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
