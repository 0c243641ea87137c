import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import { usePalette } from '@/theme';
import { ListRow } from './ListRow';
import { RowGroup } from './RowGroup';
import { Sheet } from './Sheet';

export interface MenuAction {
  label: string;
  description?: string;
  icon?: LucideIcon;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** Makes the action one of a set of choices. */
  isChecked?: boolean;
  onPress(): void;
}

interface ActionMenuProps {
  title?: string;
  actions: MenuAction[];
  /** Also called just before the chosen action. */
  onClose(): void;
}

/** A sheet of actions, open while mounted. */
export function ActionMenu({ title, actions, onClose }: ActionMenuProps) {
  const palette = usePalette();
  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup>
        {actions.map(action => (
          <ListRow
            key={action.label}
            role={action.isChecked === undefined ? 'button' : 'radio'}
            aria-checked={action.isChecked}
            title={action.label}
            subtitle={action.description}
            icon={action.icon}
            iconColor={action.isDestructive ? 'danger' : 'accent'}
            titleColor={action.isDestructive ? 'danger' : 'text'}
            isDisabled={action.isDisabled}
            hasChevron={false}
            trailing={
              action.isChecked && <Check size={20} color={palette.accent} />
            }
            onPress={() => {
              onClose();
              action.onPress();
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
