import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../Stack.js';
import { Text } from '../Text.js';
import { FormPill } from './FormPill.js';

const RESULT_COUNT = 5;

/** The first word that is longer than a prefix such as "FC" or "The". */
const getShortName = ({ name }) => name.split(' ').find((word) => word.length > 3) ?? name;

/** The last five of `results` (from `listTeamResults`), each above its opponent. */
export function FormGuide({ results, teamsById }) {
  const { t } = useTranslation();
  if (results.length === 0) {
    return (
      <Text variant="detail" color="textSecondary">
        {t('football.form.empty')}
      </Text>
    );
  }
  return (
    <Row gap="sm" align="flex-start" isWrapped>
      {results.slice(-RESULT_COUNT).map((result) => (
        <Column key={result.matchId} gap="xs" style={styles.result}>
          <FormPill result={result} />
          {teamsById.has(result.opponentId) && (
            <Text variant="caption" color="textSecondary" align="center" numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {t('football.opponent', { teamName: getShortName(teamsById.get(result.opponentId)) })}
            </Text>
          )}
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ result: { width: 58 } });
