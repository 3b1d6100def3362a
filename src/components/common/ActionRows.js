import { ListRow } from './ListRow';
import { SheetRows } from './SheetRows';

/** The rows of a menu: `actions` are `{label, icon, destructive?}`. */
export function ActionRows({ actions, onSelect }) {
  return (
    <SheetRows>
      {actions.map(action => (
        <ListRow
          key={action.label}
          title={action.label}
          icon={action.icon}
          destructive={action.destructive}
          trailing={null}
          onPress={() => onSelect(action)}
        />
      ))}
    </SheetRows>
  );
}
