import { Icon } from './Icon.js';
import { ListRow } from './ListRow.js';

/** A `ListRow` that is one choice of several. */
export function ChoiceRow({ isSelected, ...props }) {
  const icon = (
    <Icon
      name={isSelected ? 'check-circle' : 'circle-outline'}
      size={24}
      color={isSelected ? 'text' : 'textTertiary'}
    />
  );
  return <ListRow role="radio" aria-checked={isSelected} trailing={icon} {...props} />;
}
