import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/Avatar.js';
import { RowGroup } from '../../../components/Card.js';
import { IconTile } from '../../../components/IconTile.js';
import { Column, Row } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { formatDateRange } from '../../../i18n/formatDates.js';

function Fact({ leading, label, value }) {
  return (
    <Row gap="md" padding="md" accessible>
      {leading}
      <Column isFlexible>
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
        <Text variant="bodyStrong">{value}</Text>
      </Column>
    </Row>
  );
}

export function PreviewFacts({ tournament }) {
  const { t } = useTranslation();
  const { town, organizerName } = tournament;
  return (
    <RowGroup>
      <Fact leading={<IconTile icon="map-marker-outline" />} label={t('discover.preview.town')} value={town} />
      <Fact
        leading={<IconTile icon="calendar-month-outline" />}
        label={t('discover.preview.dates')}
        value={formatDateRange(tournament, 'longDate')}
      />
      {Boolean(organizerName) && (
        <Fact leading={<Avatar name={organizerName} />} label={t('discover.preview.organizer')} value={organizerName} />
      )}
    </RowGroup>
  );
}
