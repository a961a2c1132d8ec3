import { LIMITS } from '@cupside/domain';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/Button.js';
import { Column } from '../../../../components/Stack.js';
import { FieldNote } from '../fields/FieldNote.js';
import { useField } from '../fields/useField.js';
import { VenueRow } from '../venues/VenueRow.js';
import { VenueSheet } from '../venues/VenueSheet.js';
import { isSamePoint } from './wizardDraft.js';

export function VenuesField({ control }) {
  const { t } = useTranslation();
  const { value: venues, onChange } = useField({ control, name: 'venues' });
  const [lat, lng] = useWatch({ control, name: ['lat', 'lng'] });
  const townPoint = { lat, lng };
  // An index past the end adds a venue.
  const [editedIndex, setEditedIndex] = useState(null);
  const isFull = venues.length >= LIMITS.venues;

  function saveVenue(venue) {
    onChange([...venues.slice(0, editedIndex), venue, ...venues.slice(editedIndex + 1)]);
  }

  return (
    <Column gap="md">
      {venues.map((venue, index) => (
        <VenueRow
          key={index}
          venue={venue}
          caption={t(isSamePoint(venue, townPoint) ? 'organizer.venues.atTownPoint' : 'organizer.venues.atOwnPoint')}
          onEdit={() => setEditedIndex(index)}
          onDelete={() => onChange(venues.filter((other) => other !== venue))}
        />
      ))}
      <Button
        variant="secondary"
        icon="plus"
        label={t('organizer.venues.add')}
        disabled={isFull}
        onPress={() => setEditedIndex(venues.length)}
      />
      <FieldNote message={isFull ? t('limits.venues', { limit: LIMITS.venues }) : t('organizer.venues.wizardNote')} />
      {editedIndex !== null && (
        <VenueSheet
          venue={venues[editedIndex]}
          townPoint={townPoint}
          onSave={saveVenue}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </Column>
  );
}
