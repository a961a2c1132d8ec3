import { LANGUAGES } from '@cupside/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RowGroup } from '../../../components/Card.js';
import { ChoiceRow } from '../../../components/ChoiceRow.js';
import { Section } from '../../../components/Section.js';

/** Each language is listed under its own name, so that its speakers find it in any other. */
export function LanguagePicker({ value, onChange }) {
  const { t } = useTranslation();
  return (
    <Section title={t('settings.language.title')}>
      <View role="radiogroup" aria-label={t('settings.language.title')}>
        <RowGroup>
          <ChoiceRow
            title={t('settings.language.system')}
            caption={t('settings.language.systemCaption')}
            isSelected={value === 'system'}
            onPress={() => onChange('system')}
          />
          {LANGUAGES.map((language) => (
            <ChoiceRow
              key={language}
              title={t('settings.language.name', { lng: language })}
              isSelected={value === language}
              onPress={() => onChange(language)}
            />
          ))}
        </RowGroup>
      </View>
    </Section>
  );
}
