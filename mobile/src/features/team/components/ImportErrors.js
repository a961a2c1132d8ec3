import { splitTeamListLines } from '@cupside/domain';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge.js';
import { RowGroup } from '../../../components/Card.js';
import { Section } from '../../../components/Section.js';
import { Column, Row } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';

const MAX_ERROR_COUNT = 10;

/** The `errors` of `parseTeamList`. Each quotes its line of `text`, because the field shows no line numbers. */
export function ImportErrors({ text, errors }) {
  const { t } = useTranslation();
  const lines = splitTeamListLines(text);
  return (
    <Section title={t('teamImport.errorsTitle', { count: errors.length })}>
      <RowGroup>
        {errors.slice(0, MAX_ERROR_COUNT).map(({ lineNumber, code }) => (
          <Column key={lineNumber} gap="xs" padding="md" accessible>
            <Row gap="sm">
              <Badge tone="error" label={t('teamImport.line', { lineNumber })} />
              <Column isFlexible>
                <Text variant="label" numberOfLines={1}>
                  {lines[lineNumber - 1]}
                </Text>
              </Column>
            </Row>
            <Text variant="detail" color="textSecondary">
              {t(`teamImport.errors.${code}`)}
            </Text>
          </Column>
        ))}
      </RowGroup>
      {errors.length > MAX_ERROR_COUNT && (
        <Text variant="detail" color="textSecondary">
          {t('teamImport.moreErrors', { count: errors.length - MAX_ERROR_COUNT })}
        </Text>
      )}
    </Section>
  );
}
