import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../../../adapters/useIsOnline.js';
import { Banner } from '../../../../components/Banner.js';
import { RowGroup } from '../../../../components/Card.js';
import { Icon } from '../../../../components/Icon.js';
import { ListRow } from '../../../../components/ListRow.js';
import { Section } from '../../../../components/Section.js';
import { getErrorMessage } from '../../../../i18n/errorMessages.js';
import { formatDateRange } from '../../../../i18n/formatDates.js';
import { spacing } from '../../../../theme/tokens.js';
import { FieldNote } from '../fields/FieldNote.js';
import { WizardPage } from './WizardPage.js';
import { WIZARD_STEPS } from './wizardSteps.js';

function listSummaries(values, t) {
  const venueNames = values.venues.map(({ name }) => name).join(' · ');
  return {
    publicRows: [
      { stepName: 'name', icon: 'trophy-outline', title: values.name },
      { stepName: 'town', icon: 'map-marker-outline', title: values.town },
      { stepName: 'dates', icon: 'calendar-blank-outline', title: formatDateRange(values) },
    ],
    privateRows: [
      {
        stepName: 'format',
        icon: values.format === 'league' ? 'format-list-numbered' : 'tournament',
        title: t(`organizer.formats.${values.format}.title`),
      },
      {
        stepName: 'maxTeams',
        icon: 'shield-outline',
        title: t('organizer.review.maxTeams', { count: values.maxTeams }),
      },
      {
        stepName: 'matchMinutes',
        icon: 'timer-outline',
        title: t('organizer.review.matchMinutes', { count: values.matchMinutes }),
      },
      { stepName: 'venues', icon: 'soccer-field', title: venueNames || t('organizer.venues.emptyTitle') },
    ],
  };
}

function SummaryRows({ rows, onEdit }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {rows.map(({ stepName, ...row }) => (
        <ListRow
          key={stepName}
          {...row}
          accessibilityHint={t('organizer.review.editHint')}
          trailing={<Icon name="pencil-outline" color="textTertiary" />}
          onPress={() => onEdit(WIZARD_STEPS.findIndex(({ name }) => name === stepName))}
          style={styles.row}
        />
      ))}
    </RowGroup>
  );
}

export function ReviewStep({ values, onCreate, onEdit, onBack }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { mutate, isPending, error } = useMutation({ mutationFn: onCreate });
  const { publicRows, privateRows } = listSummaries(values, t);
  const action = {
    label: t('organizer.wizard.create'),
    isLoading: isPending,
    disabled: !isOnline,
    onPress: () => mutate(),
  };
  return (
    <WizardPage stepName="review" action={action} errorMessage={error && getErrorMessage(error)} onBack={onBack}>
      {isOnline ? (
        <FieldNote message={t('organizer.review.note')} />
      ) : (
        <Banner
          tone="warning"
          icon="cloud-off-outline"
          title={t('organizer.review.offlineTitle')}
          message={t('organizer.review.offlineMessage')}
        />
      )}
      <Section title={t('organizer.review.public')}>
        <SummaryRows rows={publicRows} onEdit={onEdit} />
      </Section>
      <Section title={t('organizer.review.private')}>
        <SummaryRows rows={privateRows} onEdit={onEdit} />
      </Section>
    </WizardPage>
  );
}

const styles = StyleSheet.create({ row: { minHeight: 56, paddingVertical: spacing.sm } });
