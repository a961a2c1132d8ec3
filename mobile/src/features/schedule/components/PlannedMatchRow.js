import { getEffectiveKickoff } from '@cupside/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Crest } from '../../../components/football/Crest.js';
import { NameText } from '../../../components/football/NameText.js';
import { Column, Row } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { formatTime } from '../../../i18n/formatDates.js';
import { formatMatchName, getMatchSides } from '../../../i18n/matchNames.js';

function SideLine({ team, name }) {
  return (
    <Row gap="sm">
      <Crest team={team} size={19} />
      <NameText name={name} weight={team ? 600 : 400} color={team ? 'text' : 'textSecondary'} style={styles.name} />
    </Row>
  );
}

/** `data` is that of `useOrganizerQuery`. */
export function PlannedMatchRow({ match, data }) {
  const { t } = useTranslation();
  const { homeTeam, awayTeam, homeName, awayName } = getMatchSides(match, data);
  const time = formatTime(getEffectiveKickoff(match));
  const details = [formatMatchName(match, data.matches), data.venuesById.get(match.venueId)?.name].filter(Boolean);
  return (
    <Row
      gap="md"
      padding="md"
      accessible
      role="listitem"
      aria-label={[time, t('football.versus', { homeName, awayName }), ...details].join(', ')}
    >
      <Text variant="numeral" size={17} maxFontSizeMultiplier={1.3} style={styles.time}>
        {time}
      </Text>
      <Column isFlexible gap="xs">
        <SideLine team={homeTeam} name={homeName} />
        <SideLine team={awayTeam} name={awayName} />
        <Text variant="caption" color="textSecondary" numberOfLines={2} maxFontSizeMultiplier={1.4}>
          {details.join(' · ')}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ time: { minWidth: 52 }, name: { flex: 1 } });
