import { createObjectSchema, REPORT_REASONS_BY_TARGET_TYPE, reportFields } from '@cupside/domain';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button.js';
import { RowGroup } from '../../../components/Card.js';
import { ChoiceRow } from '../../../components/ChoiceRow.js';
import { FormLayout } from '../../../components/FormLayout.js';
import { FormTextField } from '../../../components/FormTextField.js';
import { Column } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { FieldError } from '../../../components/TextField.js';
import { useDiscardConfirmation } from '../../../components/useDiscardConfirmation.js';
import { useSchemaForm } from '../../../components/useSchemaForm.js';

const reportSchema = createObjectSchema(reportFields);

const ICONS_BY_REASON = {
  fake: 'calendar-remove-outline',
  harassment: 'account-alert-outline',
  hate: 'message-alert-outline',
  impersonation: 'drama-masks',
  other: 'dots-horizontal',
  privacy: 'eye-lock-outline',
  sexual: 'eye-off-outline',
  spam: 'bullhorn-outline',
  violence: 'alert-octagon-outline',
};

function ReasonField({ control, reasons }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'reason' });
  return (
    <Column gap="sm">
      {fieldState.invalid && <FieldError message={t('moderation.report.reasonRequired')} />}
      <RowGroup role="radiogroup" aria-label={t('moderation.report.question')}>
        {reasons.map((reason) => (
          <ChoiceRow
            key={reason}
            icon={ICONS_BY_REASON[reason]}
            tone={reason === field.value ? 'brand' : 'neutral'}
            title={t(`moderation.report.reasons.${reason}`)}
            isSelected={reason === field.value}
            onPress={() => field.onChange(reason)}
          />
        ))}
      </RowGroup>
    </Column>
  );
}

export function ReportForm({ targetType, onSubmit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { control, watch, createSubmitHandler, isSubmitting, submitErrorMessage } = useSchemaForm(reportSchema, {
    reason: null,
    note: '',
  });
  const [reason, note] = watch(['reason', 'note']);
  const hasNote = note.trim() !== '';
  const confirmDiscard = useDiscardConfirmation(hasNote, navigation.dispatch);
  usePreventRemove(hasNote, ({ data }) => confirmDiscard(data.action));

  return (
    <FormLayout
      errorMessage={submitErrorMessage}
      footer={
        <Button label={t('moderation.report.send')} isLoading={isSubmitting} onPress={createSubmitHandler(onSubmit)} />
      }
    >
      <Column gap="xs">
        <Text variant="headline" role="heading">
          {t('moderation.report.question')}
        </Text>
        <Text color="textSecondary">{t('moderation.report.anonymity')}</Text>
      </Column>
      <ReasonField control={control} reasons={REPORT_REASONS_BY_TARGET_TYPE[targetType]} />
      <FormTextField
        control={control}
        name="note"
        label={t(reason === 'other' ? 'moderation.report.note' : 'moderation.report.optionalNote')}
        requiredMessage={t('moderation.report.noteRequired')}
        hint={t('moderation.report.emergency')}
        multiline
      />
    </FormLayout>
  );
}
