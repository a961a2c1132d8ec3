import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../../components/Avatar.js';
import { IconButton } from '../../../components/IconButton.js';
import { Column, Row } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { useTournamentQuery } from '../../../queries/tournament/tournamentQueries.js';
import { useStyles } from '../../../theme/ThemeContext.js';
import { formatStoryAge } from '../storyTexts.js';

export function ViewerHeader({ story, now, onMenuPress, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const tournament = useTournamentQuery(story.tournamentId).data;
  const { playerId, name, photoUrl } = story.author;
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: 1.3 };
  return (
    <Row style={styles.header}>
      <View style={styles.ring}>
        <Avatar id={playerId} name={name} photoUrl={photoUrl} size={36} />
      </View>
      <Column isFlexible>
        <Text variant="bodyStrong" weight={700} {...textProps}>
          {name}
        </Text>
        <Text variant="caption" {...textProps}>
          {[formatStoryAge(story, now), tournament?.name].filter(Boolean).join(' · ')}
        </Text>
      </Column>
      <IconButton icon="dots-vertical" variant="onImage" label={t('story.viewer.menu')} onPress={onMenuPress} />
      <IconButton icon="close" variant="onImage" label={t('common.close')} onPress={onClose} />
    </Row>
  );
}

const createStyles = ({ colors, spacing, radii }) =>
  StyleSheet.create({
    header: { paddingLeft: spacing.md, paddingRight: spacing.sm },
    ring: { marginRight: spacing.sm, padding: 2, borderRadius: radii.full, borderWidth: 2, borderColor: colors.accent },
  });
