import { View } from 'react-native';

import { BottomSheet } from './BottomSheet';
import { Icon, type IconName } from './Icon';
import { ListRow } from './ListRow';

export interface SheetAction {
  label: string;
  description?: string;
  icon?: IconName;
  destructive?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

interface ActionSheetProps {
  visible: boolean;
  title: string;
  actions: readonly SheetAction[];
  /** Also called before the `onPress` of the chosen action. */
  onClose: () => void;
}

export function ActionSheet({ visible, title, actions, onClose }: ActionSheetProps) {
  function runAction(action: SheetAction) {
    onClose();
    action.onPress();
  }

  return (
    <BottomSheet visible={visible} title={title} onClose={onClose}>
      <View>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            subtitle={action.description}
            leading={
              action.icon && (
                <Icon
                  name={action.icon}
                  size={22}
                  tone={action.destructive ? 'danger' : 'secondary'}
                />
              )
            }
            destructive={action.destructive}
            disabled={action.disabled}
            showChevron={false}
            onPress={() => runAction(action)}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
