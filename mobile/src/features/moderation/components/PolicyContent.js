import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RowGroup } from '../../../components/Card.js';
import { Wedges } from '../../../components/Header.js';
import { ListRow } from '../../../components/ListRow.js';
import { Column } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { useStyles, useTheme } from '../../../theme/ThemeContext.js';

/** The headline and the topics under `textKey`. `iconsByTopic` lists the topics in order. */
export function PolicyContent({ textKey, iconsByTopic }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  return (
    <>
      <Column gap="xs" padding="xl" style={styles.summary}>
        <Wedges color={colors.accentLight} />
        <Text variant="headline" role="heading" color="onAccent">
          {t(`${textKey}.headline`)}
        </Text>
        <Text color="onAccentSecondary">{t(`${textKey}.summary`)}</Text>
      </Column>
      <RowGroup>
        {Object.entries(iconsByTopic).map(([topic, icon]) => (
          <ListRow
            key={topic}
            icon={icon}
            title={t(`${textKey}.topics.${topic}.title`)}
            caption={t(`${textKey}.topics.${topic}.text`)}
            style={styles.topic}
          />
        ))}
      </RowGroup>
    </>
  );
}

const createStyles = ({ colors, radii }) =>
  StyleSheet.create({
    summary: { borderRadius: radii.lg, backgroundColor: colors.accent, overflow: 'hidden' },
    topic: { alignItems: 'flex-start' },
  });
