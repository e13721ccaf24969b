import { playHaptic } from '@/utils/haptics';

import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

export interface OptionRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'trailing' | 'action' | 'disabled' | 'style'
> {
  role: 'checkbox' | 'radio';
  selected: boolean;
  onPress: () => void;
}

const SELECTED_ICONS = { checkbox: 'checkmark-circle', radio: 'radio-button-on' } as const;

export function OptionRow({ role, selected, onPress, ...rowProps }: OptionRowProps) {
  function selectOption() {
    playHaptic('selection');
    onPress();
  }

  return (
    <ListRow
      {...rowProps}
      role={role}
      aria-checked={selected}
      onPress={selectOption}
      showChevron={false}
      leading={
        <Icon
          name={selected ? SELECTED_ICONS[role] : 'ellipse-outline'}
          size={26}
          tone={selected ? 'primary' : 'secondary'}
        />
      }
    />
  );
}
