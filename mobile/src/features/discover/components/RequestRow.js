import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/Avatar.js';
import { Card } from '../../../components/Card.js';
import { IconButton } from '../../../components/IconButton.js';
import { ListRow } from '../../../components/ListRow.js';
import { Row } from '../../../components/Stack.js';
import { formatDayAndTime } from '../../../i18n/formatDates.js';

/** `onDecide` receives `approved` or `denied`. */
export function RequestRow({ request, isDeciding, onDecide }) {
  const { t } = useTranslation();
  const name = request.displayName;
  const time = formatDayAndTime(request.requestedAt);
  return (
    <Card>
      <ListRow
        leading={<Avatar id={request.playerId} name={name} />}
        title={name}
        caption={request.isGuest ? t('discover.requests.guestCaption', { time }) : time}
        trailing={
          <Row>
            <IconButton
              icon="close"
              label={t('discover.requests.deny', { name })}
              disabled={isDeciding}
              onPress={() => onDecide('denied')}
            />
            <IconButton
              icon="check"
              variant="filled"
              label={t('discover.requests.approve', { name })}
              disabled={isDeciding}
              onPress={() => onDecide('approved')}
            />
          </Row>
        }
      />
    </Card>
  );
}
