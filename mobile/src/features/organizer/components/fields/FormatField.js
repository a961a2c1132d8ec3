import { countFormatMatches } from '@cupside/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../../components/Icon.js';
import { IconTile } from '../../../../components/IconTile.js';
import { Column, Row } from '../../../../components/Stack.js';
import { Text } from '../../../../components/Text.js';
import { FieldError } from '../../../../components/TextField.js';
import { Touchable } from '../../../../components/Touchable.js';
import { useStyles } from '../../../../theme/ThemeContext.js';
import { FieldNote } from './FieldNote.js';
import { KnockoutArtwork, LeagueArtwork } from './FormatArtwork.js';
import { useField } from './useField.js';

const FORMATS = [
  { format: 'league', icon: 'format-list-numbered', Artwork: LeagueArtwork },
  { format: 'knockout', icon: 'tournament', Artwork: KnockoutArtwork },
];

function FormatCard({ format, icon, Artwork, isSelected, isLocked, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const title = t(`organizer.formats.${format}.title`);
  const description = t(`organizer.formats.${format}.description`);
  const selectedIcon = isLocked ? 'lock' : 'check-circle';
  return (
    <Touchable
      role="radio"
      aria-label={title}
      aria-checked={isSelected}
      accessibilityHint={description}
      disabled={isLocked}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected]}
    >
      <Row gap="md" align="flex-start">
        <IconTile icon={icon} size={44} />
        <Column isFlexible>
          <Text variant="heading">{title}</Text>
          <Text variant="detail" color="textSecondary">
            {description}
          </Text>
        </Column>
        <Icon
          name={isSelected ? selectedIcon : 'circle-outline'}
          size={26}
          color={isSelected ? 'text' : 'fieldOutline'}
        />
      </Row>
      {!isLocked && <Artwork />}
    </Touchable>
  );
}

export function FormatField({ control, isLocked }) {
  const { t } = useTranslation();
  const { value, onChange, errorMessage } = useField({ control, name: 'format' });
  const teamCount = useWatch({ control, name: 'maxTeams' });
  const comparison = t('organizer.fields.formatComparison', {
    teamCount,
    leagueCount: countFormatMatches({ format: 'league', teamCount }),
    count: countFormatMatches({ format: 'knockout', teamCount }),
  });
  return (
    <Column gap="md" role="radiogroup" aria-label={t('organizer.steps.format.name')}>
      {FORMATS.filter(({ format }) => !isLocked || format === value).map((option) => (
        <FormatCard
          key={option.format}
          {...option}
          isSelected={option.format === value}
          isLocked={isLocked}
          onPress={() => onChange(option.format)}
        />
      ))}
      <FieldError message={errorMessage} />
      <FieldNote message={isLocked ? t('errors.format-locked') : comparison} />
    </Column>
  );
}

const createStyles = ({ colors, spacing, radii }) =>
  StyleSheet.create({
    card: {
      gap: spacing.md,
      padding: spacing.lg,
      borderRadius: radii.md,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.card,
    },
    selected: {
      borderColor: colors.accentOutline,
      boxShadow: `0 0 0 1px ${colors.accentOutline}`,
      backgroundColor: colors.accentTint,
    },
  });
