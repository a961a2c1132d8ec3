import { MAX_RED_CARD_BAN_LENGTH, MAX_YELLOW_CARD_LIMIT, MIN_YELLOW_CARD_LIMIT, banRulesSchema } from '@cupside/domain';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button.js';
import { RowGroup } from '../../../components/Card.js';
import { StepperRow, SwitchRow } from '../../../components/OptionRows.js';
import { Sheet } from '../../../components/overlay/Sheet.js';
import { useSchemaForm } from '../../../components/useSchemaForm.js';

const RULE_RANGES = {
  redCardBanLength: { min: 1, max: MAX_RED_CARD_BAN_LENGTH, initial: 1 },
  yellowCardLimit: { min: MIN_YELLOW_CARD_LIMIT, max: MAX_YELLOW_CARD_LIMIT, initial: 3 },
};

function RuleField({ control, name }) {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name }).field;
  const { initial, ...range } = RULE_RANGES[name];
  return (
    <RowGroup>
      <SwitchRow
        title={t(`competition.discipline.${name}.title`)}
        caption={t(`competition.discipline.${name}.summary`, { count: value })}
        value={value > 0}
        onChange={(isOn) => onChange(isOn ? initial : 0)}
      />
      {value > 0 && (
        <StepperRow title={t(`competition.discipline.${name}.unit`)} value={value} {...range} onChange={onChange} />
      )}
    </RowGroup>
  );
}

export function BanRulesSheet({ rules, onSubmit, onClose }) {
  const { t } = useTranslation();
  const form = useSchemaForm(banRulesSchema, rules);
  return (
    <Sheet
      title={t('competition.discipline.rules')}
      subtitle={t('competition.discipline.rulesNote')}
      errorMessage={form.submitErrorMessage}
      onClose={onClose}
      footer={
        <Button
          label={t('competition.discipline.save')}
          isLoading={form.isSubmitting}
          onPress={form.createSubmitHandler(onSubmit)}
        />
      }
    >
      {Object.keys(RULE_RANGES).map((name) => (
        <RuleField key={name} control={form.control} name={name} />
      ))}
    </Sheet>
  );
}
