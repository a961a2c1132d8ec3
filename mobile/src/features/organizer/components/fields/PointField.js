import { useTranslation } from 'react-i18next';
import { MapPointPicker } from '../../../../components/MapPointPicker.js';
import { Column } from '../../../../components/Stack.js';
import { Text } from '../../../../components/Text.js';
import { FieldError } from '../../../../components/TextField.js';
import { FieldNote } from './FieldNote.js';
import { useField } from './useField.js';

/** Edits the form's `lat` and `lng`. `note` is the props of a `FieldNote` that says who sees the point. */
export function PointField({ control, label, note, height }) {
  const { t } = useTranslation();
  const latitude = useField({ control, name: 'lat', requiredMessage: t('organizer.fields.pointRequired') });
  const longitude = useField({ control, name: 'lng' });
  const hasPoint = latitude.value !== null && longitude.value !== null;

  function handleChange({ lat, lng }) {
    latitude.onChange(lat);
    longitude.onChange(lng);
  }

  return (
    <Column gap="sm">
      <Text variant="label">{label}</Text>
      <FieldNote {...note} />
      <FieldError message={latitude.errorMessage ?? longitude.errorMessage} />
      <MapPointPicker
        point={hasPoint ? { lat: latitude.value, lng: longitude.value } : null}
        onChange={handleChange}
        height={height}
      />
    </Column>
  );
}
