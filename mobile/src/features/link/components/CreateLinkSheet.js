import {
  createObjectSchema,
  getLinkExpiry,
  LINK_VALIDITY_DAYS,
  linkFields,
  listCreatableLinkKinds,
} from '@cupside/domain';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button.js';
import { Card, RowGroup } from '../../../components/Card.js';
import { ChoiceRow } from '../../../components/ChoiceRow.js';
import { Crest } from '../../../components/football/Crest.js';
import { Sheet } from '../../../components/overlay/Sheet.js';
import { SegmentedControl } from '../../../components/SegmentedControl.js';
import { Column, Row } from '../../../components/Stack.js';
import { Stepper } from '../../../components/Stepper.js';
import { Text } from '../../../components/Text.js';
import { FieldError } from '../../../components/TextField.js';
import { useNow } from '../../../components/useNow.js';
import { useSchemaForm } from '../../../components/useSchemaForm.js';
import { formatDay } from '../../../i18n/formatDates.js';
import { useCreateLinkMutation } from '../../../queries/link/linkQueries.js';

const linkSchema = createObjectSchema(linkFields);

function TeamField({ control, teams }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'teamId' });
  return (
    <Column gap="xs">
      <Text variant="label">{t('link.create.team')}</Text>
      <FieldError message={fieldState.error && t('link.create.teamRequired')} />
      <RowGroup role="radiogroup" aria-label={t('link.create.team')}>
        {teams.map((team) => (
          <ChoiceRow
            key={team.id}
            leading={<Crest team={team} size={28} />}
            title={team.name}
            isSelected={team.id === field.value}
            onPress={() => field.onChange(team.id)}
          />
        ))}
      </RowGroup>
    </Column>
  );
}

function ValidityField({ control }) {
  const { t } = useTranslation();
  const now = useNow(60_000);
  const { value, onChange } = useController({ control, name: 'validityDays' }).field;
  const { min, max } = LINK_VALIDITY_DAYS;
  return (
    <Card variant="inset" padding="md">
      <Row gap="xs" justify="space-between" isWrapped>
        <Column>
          <Text variant="bodyStrong">{t('link.create.validity')}</Text>
          <Text variant="caption" color="textSecondary">
            {t('link.list.validity.active', { day: formatDay(getLinkExpiry(value, now)) })}
          </Text>
        </Column>
        <Stepper label={t('link.create.validity')} {...{ value, min, max, onChange }} />
      </Row>
    </Card>
  );
}

/** With a `teamId`, it offers only that team's two kinds. `onCreated` receives the new link's id. */
export function CreateLinkSheet({ tournamentId, teamId, teams, onCreated, onClose }) {
  const { t } = useTranslation();
  const creation = useCreateLinkMutation();
  const kinds = listCreatableLinkKinds({ teamId, teamCount: teams.length });
  const form = useSchemaForm(linkSchema, {
    kind: kinds[0],
    teamId: teamId ?? null,
    validityDays: LINK_VALIDITY_DAYS.default,
  });
  const kindField = useController({ control: form.control, name: 'kind' }).field;

  function handleKindChange(kind) {
    if (kind === 'access') form.setValue('teamId', null);
    kindField.onChange(kind);
  }

  const handleSubmit = form.createSubmitHandler(async (values) => {
    const { linkId } = await creation.mutateAsync({ tournamentId, ...values });
    onCreated(linkId);
  });

  return (
    <Sheet
      title={t('link.create.title')}
      errorMessage={form.submitErrorMessage}
      onClose={onClose}
      footer={<Button label={t('link.create.submit')} isLoading={form.isSubmitting} onPress={handleSubmit} />}
    >
      {kinds.length > 1 && (
        <SegmentedControl
          options={kinds.map((kind) => ({ value: kind, label: t(`link.kinds.${kind}.shortName`) }))}
          value={kindField.value}
          onChange={handleKindChange}
        />
      )}
      <Text color="textSecondary">{t(`link.kinds.${kindField.value}.explanation`)}</Text>
      {kindField.value !== 'access' && !teamId && <TeamField control={form.control} teams={teams} />}
      <ValidityField control={form.control} />
    </Sheet>
  );
}
