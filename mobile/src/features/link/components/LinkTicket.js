import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Crest } from '../../../components/football/Crest.js';
import { TournamentTile } from '../../../components/football/TournamentTile.js';
import { Wedges } from '../../../components/Header.js';
import { QrCode } from '../../../components/QrCode.js';
import { Column, Row } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { formatDayAndTime } from '../../../i18n/formatDates.js';
import { useStyles, useTheme } from '../../../theme/ThemeContext.js';

const QR_CODE_SIZE = 184;

export function LinkTicket({ link, tournament, team }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  // Unbounded names would push the QR code out of view.
  const nameProps = { numberOfLines: 2, maxFontSizeMultiplier: 1.3 };
  return (
    <View style={styles.ticket}>
      <Row gap="md" padding="lg" style={styles.stub}>
        <Wedges color={colors.accentLight} />
        {team ? <Crest team={team} size={44} /> : <TournamentTile tournament={tournament} />}
        <Column isFlexible>
          <Text variant="heading" weight={800} color="onAccent" {...nameProps}>
            {(team ?? tournament).name}
          </Text>
          <Text variant="detail" weight={500} color="onAccentSecondary" {...nameProps}>
            {team ? tournament.name : tournament.town}
          </Text>
        </Column>
      </Row>
      <View style={styles.perforation} />
      <Column gap="md" padding="lg" align="center">
        <View role="img" accessible aria-label={t('link.share.qrCode')}>
          <QrCode value={link.url} size={QR_CODE_SIZE} />
        </View>
        <Text variant="label" color="onAccentSecondary" align="center">
          {t('link.share.validity', { time: formatDayAndTime(link.expiresAt) })}
        </Text>
      </Column>
    </View>
  );
}

const createStyles = ({ colors, radii }) =>
  StyleSheet.create({
    ticket: { borderRadius: radii.lg, backgroundColor: colors.accent, overflow: 'hidden' },
    stub: { overflow: 'hidden' },
    perforation: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.accentEdge },
  });
