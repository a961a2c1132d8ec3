import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSchemaForm } from '../../../../components/useSchemaForm.js';
import { WizardPage } from './WizardPage.js';

const pickValues = (values, fieldNames) => Object.fromEntries(fieldNames.map((name) => [name, values[name]]));

/** Reports every change, valid or not, so that it is stored. `onNext` runs only when the step's fields are valid. */
export function WizardStep({ step: { name, fieldNames, schema, Fields }, draft, onChange, onNext, onBack }) {
  const { t } = useTranslation();
  const { control, subscribe, handleSubmit } = useSchemaForm(schema, draft.values);
  const submitStep = handleSubmit((values) => onNext(pickValues(values, fieldNames)));

  useEffect(
    () =>
      subscribe({ formState: { values: true }, callback: ({ values }) => onChange(pickValues(values, fieldNames)) }),
    [subscribe, onChange, fieldNames],
  );

  const label = t(draft.hasReachedReview ? 'organizer.wizard.backToReview' : 'organizer.wizard.next');
  return (
    <WizardPage stepName={name} action={{ label, trailingIcon: 'arrow-right', onPress: submitStep }} onBack={onBack}>
      <Fields control={control} onSubmit={submitStep} />
    </WizardPage>
  );
}
