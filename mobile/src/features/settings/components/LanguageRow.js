import { LANGUAGES } from '@cupside/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../components/Card.js';
import { ChoiceRow } from '../../../components/ChoiceRow.js';
import { ListRow } from '../../../components/ListRow.js';
import { Sheet } from '../../../components/overlay/Sheet.js';

/** Each language is listed under its own name, so that its speakers find it in any other. */
export function LanguageRow({ value, onChange }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t('settings.language.title');
  const systemCaption = t('settings.language.systemCaption');
  const formatLanguageName = (language) => t('settings.language.name', { lng: language });

  function selectLanguage(language) {
    setIsSheetOpen(false);
    onChange(language);
  }

  return (
    <>
      <ListRow
        icon="translate"
        title={title}
        caption={value === 'system' ? systemCaption : formatLanguageName(value)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={title} onClose={() => setIsSheetOpen(false)}>
          <RowGroup role="radiogroup" aria-label={title}>
            <ChoiceRow
              title={t('settings.language.system')}
              caption={systemCaption}
              isSelected={value === 'system'}
              onPress={() => selectLanguage('system')}
            />
            {LANGUAGES.map((language) => (
              <ChoiceRow
                key={language}
                title={formatLanguageName(language)}
                isSelected={value === language}
                onPress={() => selectLanguage(language)}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
