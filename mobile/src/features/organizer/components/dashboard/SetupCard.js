import { getSetupProgress } from '@cupside/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../../../components/Button.js';
import { Crest } from '../../../../components/football/Crest.js';
import { Icon } from '../../../../components/Icon.js';
import { Column, Row } from '../../../../components/Stack.js';
import { Text } from '../../../../components/Text.js';
import { ThemeScope, useStyles } from '../../../../theme/ThemeContext.js';

const MAX_CREST_COUNT = 8;
/** In a narrower window the five names fit only without their ticks, and unscaled. */
const MIN_WIDTH_FOR_TICKS = 385;

function StepMark({ step: { name, progress }, isCurrent }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const hasTicks = useWindowDimensions().width >= MIN_WIDTH_FOR_TICKS;
  const isDone = progress >= 1;
  const stepName = t(`organizer.setup.steps.${name}`);
  return (
    <Column
      gap="xs"
      style={styles.step}
      accessible
      aria-label={isDone ? t('organizer.setup.stepDone', { stepName }) : stepName}
    >
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${progress * 100}%` }]} />
      </View>
      <Row>
        {isDone && hasTicks && <Icon name="check" size={13} color="accent" />}
        <Text
          variant={isCurrent ? 'captionStrong' : 'caption'}
          color={isCurrent ? 'text' : 'textSecondary'}
          numberOfLines={1}
          maxFontSizeMultiplier={hasTicks ? 1.1 : 1}
          style={styles.stepName}
        >
          {stepName}
        </Text>
      </Row>
    </Column>
  );
}

function getStepPrompt({ data, setup, openRoute, t }) {
  const { tournament, teams } = data;
  const { currentStepName, unscheduledMatches } = setup;
  const teamsCaption = t('organizer.setup.teamCount', { teamCount: teams.length, count: tournament.maxTeams });
  const prompts = {
    venues: { caption: t('organizer.venues.emptyTitle'), onPress: () => openRoute('Venues') },
    teams: { caption: teamsCaption, onPress: () => openRoute('Teams') },
    fixtures: { caption: teamsCaption, onPress: () => openRoute('GenerateFixtures') },
    schedule: {
      caption: t('organizer.setup.unscheduledCount', { count: unscheduledMatches.length }),
      onPress: () => openRoute('Schedule'),
    },
  };
  return { ...prompts[currentStepName], label: t(`organizer.setup.actions.${currentStepName}`) };
}

function SetupPanel({ data, setup, openRoute }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { tournament, teams, matches } = data;
  const { steps, currentStepName, canGenerateFixtures } = setup;
  const { caption, ...action } = getStepPrompt({ data, setup, openRoute, t });
  const doneCount = steps.filter(({ progress }) => progress >= 1).length;
  const crestCount = Math.min(matches.length > 0 ? teams.length : tournament.maxTeams, MAX_CREST_COUNT);
  return (
    <Column gap="md" padding="lg" style={styles.panel}>
      <Row justify="space-between" isWrapped>
        <Text variant="heading" role="heading">
          {t('organizer.setup.title')}
        </Text>
        <Text variant="label" color="accent">
          {t('organizer.setup.doneCount', { doneCount, count: steps.length })}
        </Text>
      </Row>
      <Row gap="xs" align="flex-start">
        {steps.map((step) => (
          <StepMark key={step.name} step={step} isCurrent={step.name === currentStepName} />
        ))}
      </Row>
      <Row gap="md" justify="space-between" isWrapped>
        <Column gap="xs">
          {currentStepName !== 'venues' && (
            <Row style={styles.crests}>
              {Array.from({ length: crestCount }, (_, index) => (
                <Crest key={index} team={teams[index]} size={19} />
              ))}
            </Row>
          )}
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
        </Column>
        <Button isCompact {...action} style={styles.action} />
      </Row>
      {canGenerateFixtures && currentStepName !== 'fixtures' && (
        <Button
          isCompact
          variant="secondary"
          label={t('organizer.setup.actions.fixtures')}
          onPress={() => openRoute('GenerateFixtures')}
        />
      )}
    </Column>
  );
}

/** The setup checklist with its next step. It disappears when setup is complete or play has begun. */
export function SetupCard({ data, openRoute }) {
  const setup = getSetupProgress(data);
  if (!setup.currentStepName) return null;
  return (
    <ThemeScope scheme="dark">
      <SetupPanel data={data} setup={setup} openRoute={openRoute} />
    </ThemeScope>
  );
}

const createStyles = ({ colors, radii }) =>
  StyleSheet.create({
    panel: {
      borderRadius: radii.md,
      borderWidth: 1,
      borderColor: colors.panelRaisedHigh,
      backgroundColor: colors.panel,
    },
    track: { height: 6, borderRadius: 3, overflow: 'hidden', backgroundColor: colors.outline },
    fill: { height: 6, backgroundColor: colors.accent },
    step: { flexGrow: 1, flexShrink: 1 },
    stepName: { flexShrink: 1 },
    crests: { gap: 2 },
    action: { flexGrow: 1 },
  });
