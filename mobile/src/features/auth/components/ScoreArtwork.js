import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card.js';
import { Crest } from '../../../components/football/Crest.js';
import { LiveBadge } from '../../../components/football/LiveBadge.js';
import { Icon } from '../../../components/Icon.js';
import { Column, Row } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { useStyles } from '../../../theme/ThemeContext.js';

// These ids hash to the red stripes and the navy halves.
const HOME_TEAM_ID = 'team-45';
const AWAY_TEAM_ID = 'team-64';
const MATCH_MINUTE = 67;

function TeamColumn({ id, name }) {
  return (
    <Column isFlexible align="center" gap="xs">
      <Crest team={{ id, name }} size={48} />
      <Text variant="captionStrong" size={13} weight={600} align="center" allowFontScaling={false}>
        {name}
      </Text>
    </Column>
  );
}

/** An illustration of a live match. It shows no real data, so screen readers skip it. */
export function ScoreArtwork() {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <Card aria-hidden>
      <Row style={styles.score}>
        <TeamColumn id={HOME_TEAM_ID} name={t('auth.welcome.artwork.homeTeam')} />
        <Column align="center" gap="xs">
          <Text variant="hero" isTabular allowFontScaling={false}>
            {t('auth.welcome.artwork.score')}
          </Text>
          <LiveBadge minute={MATCH_MINUTE} />
        </Column>
        <TeamColumn id={AWAY_TEAM_ID} name={t('auth.welcome.artwork.awayTeam')} />
      </Row>
      <Row justify="center" gap="xs" style={styles.goal}>
        <Icon name="soccer" size={16} color="onAccent" />
        <Text variant="label" weight={700} color="onAccent" allowFontScaling={false}>
          {t('auth.welcome.artwork.goal')}
        </Text>
      </Row>
    </Card>
  );
}

const createStyles = ({ colors, spacing }) =>
  StyleSheet.create({
    score: { paddingVertical: spacing.lg, paddingHorizontal: spacing.xs },
    goal: { height: 32, backgroundColor: colors.accent },
  });
