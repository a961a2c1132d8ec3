import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '../../../../components/DateTimeField.js';
import { FieldNote } from './FieldNote.js';
import { useField } from './useField.js';

export function DateFields({ control }) {
  const { t } = useTranslation();
  const start = useField({ control, name: 'startDate', requiredMessage: t('organizer.fields.startDateRequired') });
  const end = useField({ control, name: 'endDate', requiredMessage: t('organizer.fields.endDateRequired') });
  const dayCount =
    start.value && end.value ? differenceInCalendarDays(parseISO(end.value), parseISO(start.value)) + 1 : 0;

  function handleStartChange(startDate) {
    start.onChange(startDate);
    // Setting the end again revalidates it against the new start.
    end.onChange(end.value ?? startDate);
  }

  return (
    <>
      <DateTimeField
        {...start}
        mode="date"
        dateFormat="longDate"
        label={t('organizer.fields.startDate')}
        onChange={handleStartChange}
      />
      <DateTimeField
        {...end}
        mode="date"
        dateFormat="longDate"
        label={t('organizer.fields.endDate')}
        minimumDate={start.value}
      />
      {dayCount > 0 && <FieldNote message={t('organizer.fields.duration', { count: dayCount })} />}
    </>
  );
}
