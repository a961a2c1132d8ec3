import { RowGroup } from '../Card.js';
import { ListRow } from '../ListRow.js';
import { Sheet } from './Sheet.js';

/** A menu. `actions` are the props of `ListRow`s; falsy items are skipped. Choosing one closes the sheet first. */
export function ActionSheet({ actions, onClose, ...sheetProps }) {
  function handlePress(action) {
    onClose();
    action.onPress();
  }

  return (
    <Sheet onClose={onClose} {...sheetProps}>
      <RowGroup>
        {actions.filter(Boolean).map((action) => (
          <ListRow key={action.title} {...action} onPress={action.onPress && (() => handlePress(action))} />
        ))}
      </RowGroup>
    </Sheet>
  );
}
