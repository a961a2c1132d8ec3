import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../components/Card.js';
import { ListRow } from '../../../components/ListRow.js';
import { Section } from '../../../components/Section.js';

const EXAMPLE_ICONS = { list: 'format-list-numbered', table: 'table' };

export function ImportExamples() {
  const { t } = useTranslation();
  return (
    <Section title={t('teamImport.examples.title')}>
      <RowGroup>
        {Object.entries(EXAMPLE_ICONS).map(([name, icon]) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`teamImport.examples.${name}.title`)}
            caption={t(`teamImport.examples.${name}.caption`)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
