import { Icon } from './Icon';
import { ListRow } from './ListRow';

const ICONS_BY_ROLE = {
  radio: { selected: 'check-circle', unselected: 'circle-outline' },
  checkbox: {
    selected: 'checkbox-marked',
    unselected: 'checkbox-blank-outline',
  },
};

export function OptionRow({ selected, role = 'radio', ...props }) {
  const icons = ICONS_BY_ROLE[role];
  return (
    <ListRow
      role={role}
      aria-checked={selected}
      trailing={
        <Icon
          name={selected ? icons.selected : icons.unselected}
          color={selected ? 'primary' : 'fieldBorder'}
        />
      }
      {...props}
    />
  );
}
