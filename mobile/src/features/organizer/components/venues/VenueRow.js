import { useTranslation } from 'react-i18next';
import { Card } from '../../../../components/Card.js';
import { IconButton } from '../../../../components/IconButton.js';
import { ListRow } from '../../../../components/ListRow.js';
import { Row } from '../../../../components/Stack.js';

export function VenueRow({ venue: { name }, caption, isEditable = true, onEdit, onDelete }) {
  const { t } = useTranslation();
  const actions = (
    <Row>
      <IconButton icon="pencil-outline" variant="plain" label={t('organizer.venues.edit', { name })} onPress={onEdit} />
      <IconButton
        icon="trash-can-outline"
        variant="plain"
        label={t('organizer.venues.delete', { name })}
        onPress={onDelete}
      />
    </Row>
  );
  return (
    <Card>
      <ListRow icon="soccer-field" title={name} caption={caption} trailing={isEditable && actions} />
    </Card>
  );
}
