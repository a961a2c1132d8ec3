import { PLAYER_STAT_NAMES } from '@cupside/domain';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import frameImage from '../../assets/artwork/player-card-frame.svg';
import { ThemeScope, useStyles } from '../../theme/ThemeContext.js';
import { spacing } from '../../theme/tokens.js';
import { getInitials } from '../getInitials.js';
import { Icon } from '../Icon.js';
import { LogoMark } from '../Logo.js';
import { Column, Row } from '../Stack.js';
import { Text } from '../Text.js';
import { Crest } from './Crest.js';
import { PlayerStatIcon } from './PlayerStatIcon.js';

export const PLAYER_CARD_SIZE = { width: 318, height: 420 };
const LONG_NAME_LENGTH = 19;

// The frame has a fixed size, so its text follows the system's text size only as far as it fits.
function CardText(props) {
  return <Text align="center" numberOfLines={1} maxFontSizeMultiplier={1.1} {...props} />;
}

function Portrait({ name, photoUrl, isLocked }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.portraitRing} aria-hidden>
      <Column align="center" justify="center" style={styles.portrait}>
        {isLocked ? (
          <Icon name="lock" size={44} color="accent" />
        ) : (
          <CardText variant="hero" size={44} color="accent">
            {getInitials(name)}
          </CardText>
        )}
        {Boolean(photoUrl) && (
          <Image source={photoUrl} accessibilityLabel="" transition={150} style={StyleSheet.absoluteFill} />
        )}
      </Column>
    </View>
  );
}

function StatCell({ statName, count, style }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isHidden = count === undefined;
  return (
    <Column
      align="center"
      justify="center"
      role="group"
      accessible
      aria-hidden={isHidden}
      aria-label={isHidden ? undefined : t(`player.counts.${statName}`, { count })}
      style={[styles.cell, style]}
    >
      <CardText variant="title" isTabular color={isHidden ? 'textTertiary' : 'text'}>
        {count ?? '–'}
      </CardText>
      <Row gap="xs">
        <PlayerStatIcon statName={statName} size={15} />
        <CardText variant="caption" weight={500} color="textSecondary">
          {t(`player.stats.${statName}`)}
        </CardText>
      </Row>
    </Column>
  );
}

function CardFace({ name, photoUrl, team, shirtNumber, isCaptain, totals, isLocked }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isLongName = name.length > LONG_NAME_LENGTH;
  return (
    <>
      <Image source={frameImage} accessibilityLabel="" style={StyleSheet.absoluteFill} />
      <Column align="center" style={styles.shirt}>
        {Number.isInteger(shirtNumber) && (
          <CardText variant="hero" size={48} color="onAccent" aria-label={t('player.shirtNumber', { shirtNumber })}>
            {shirtNumber}
          </CardText>
        )}
        {isCaptain && (
          <CardText variant="captionStrong" color="onAccent">
            {t('player.captain')}
          </CardText>
        )}
      </Column>
      {team && (
        <View style={styles.crest}>
          <Crest team={team} size={44} />
        </View>
      )}
      <Portrait name={name} photoUrl={photoUrl} isLocked={isLocked} />
      <Column justify="center" style={styles.names}>
        <CardText variant="title" size={isLongName ? 18 : 28} numberOfLines={isLongName ? 2 : 1} role="heading">
          {name}
        </CardText>
        <CardText variant="label" weight={500} color={team ? 'accent' : 'textSecondary'}>
          {team?.name ?? t(isLocked ? 'player.cardLocked' : 'player.noTeam')}
        </CardText>
      </Column>
      <Row isWrapped style={styles.totals}>
        {PLAYER_STAT_NAMES.map((statName, index) => (
          <StatCell
            key={statName}
            statName={statName}
            count={totals?.[statName]}
            style={[index % 2 === 0 && styles.leftCell, index < 2 && styles.topCell]}
          />
        ))}
      </Row>
      <View style={styles.logo}>
        <LogoMark size={24} />
      </View>
    </>
  );
}

/** Dark in both themes, and scaled down as a whole on a narrow phone. A card with `isLocked` takes only a `name`. */
export function PlayerCard(props) {
  const styles = useStyles(createStyles);
  const { width } = useWindowDimensions();
  const scale = Math.min(1, (width - 2 * spacing.lg) / PLAYER_CARD_SIZE.width);
  return (
    <Column align="center" justify="center" style={{ height: PLAYER_CARD_SIZE.height * scale }}>
      <View style={[styles.card, { transform: [{ scale }] }]}>
        <ThemeScope scheme="dark">
          <CardFace {...props} />
        </ThemeScope>
      </View>
    </Column>
  );
}

const createStyles = ({ colors, radii }) =>
  StyleSheet.create({
    card: { ...PLAYER_CARD_SIZE, alignItems: 'center', paddingTop: 48, paddingHorizontal: 18 },
    shirt: { position: 'absolute', top: 12, left: 6, width: 72 },
    crest: { position: 'absolute', top: 18, right: 18 },
    portraitRing: { width: 128, height: 128, padding: 7, borderRadius: 64, backgroundColor: colors.panel },
    portrait: {
      flex: 1,
      borderRadius: 57,
      borderWidth: 2,
      borderColor: colors.accent,
      backgroundColor: colors.panelRaisedHigh,
      overflow: 'hidden',
    },
    names: { alignSelf: 'stretch', height: 74 },
    totals: { alignSelf: 'stretch', borderRadius: radii.md, backgroundColor: colors.panelRaised },
    cell: { width: '50%', height: 62, borderColor: colors.outline },
    leftCell: { borderRightWidth: StyleSheet.hairlineWidth },
    topCell: { borderBottomWidth: StyleSheet.hairlineWidth },
    logo: { position: 'absolute', top: 382 },
  });
