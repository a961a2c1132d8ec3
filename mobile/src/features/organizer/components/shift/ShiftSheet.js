import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/Button.js';
import { RowGroup } from '../../../../components/Card.js';
import { ListRow } from '../../../../components/ListRow.js';
import { Sheet } from '../../../../components/overlay/Sheet.js';
import { useToast } from '../../../../components/overlay/Toast.js';
import { getErrorMessage } from '../../../../i18n/errorMessages.js';
import { getMatchSides } from '../../../../i18n/matchNames.js';
import { useShiftMutation } from '../../../../queries/schedule/useShiftMutation.js';

/** Lists `matches` under `children`, each captioned by `formatCaption(match)`, and queues `shift` for them. */
export function ShiftSheet({ data, shift, matches, hasWarnings, formatCaption, onClose, children }) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const mutation = useShiftMutation(data.tournament.id);
  const getWording = (name) => t(`schedule.shift.${shift.type}.${name}`, { count: matches.length });

  function handleConfirm() {
    const message = getWording('done');
    const onSuccess = () => {
      showToast(message);
      onClose();
    };
    mutation.mutate({ shift, matches }, { onSuccess });
  }

  return (
    <Sheet
      title={getWording('title')}
      subtitle={t('schedule.shift.notice')}
      errorMessage={mutation.error && getErrorMessage(mutation.error)}
      footer={
        <Button
          label={hasWarnings ? t('match.saveAnyway') : getWording('confirm')}
          disabled={matches.length === 0}
          isLoading={mutation.isPending}
          onPress={handleConfirm}
        />
      }
      onClose={onClose}
    >
      {children}
      <RowGroup>
        {matches.map((match) => (
          <ListRow
            key={match.id}
            title={t('football.versus', getMatchSides(match, data))}
            caption={formatCaption(match)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
