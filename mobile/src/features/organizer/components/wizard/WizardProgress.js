import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '../../../../components/Stack.js';
import { Text } from '../../../../components/Text.js';
import { useStyles } from '../../../../theme/ThemeContext.js';
import { WIZARD_STEPS } from './wizardSteps.js';

export function WizardProgress({ stepIndex }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const step = WIZARD_STEPS[stepIndex];
  const nextStepName = WIZARD_STEPS[stepIndex + 1]?.name ?? 'review';
  const position = step
    ? t('organizer.wizard.position', {
        stepNumber: stepIndex + 1,
        stepCount: WIZARD_STEPS.length,
        stepName: t(`organizer.steps.${step.name}.name`),
      })
    : t('organizer.steps.review.name');
  return (
    <Column gap="sm" style={styles.progress}>
      <Row gap="xs" aria-hidden>
        {WIZARD_STEPS.map(({ name }, index) => (
          <View
            key={name}
            style={[styles.mark, index < stepIndex && styles.doneMark, index === stepIndex && styles.currentMark]}
          />
        ))}
      </Row>
      <Row gap="sm" justify="space-between" isWrapped>
        <Text variant="captionStrong" aria-live="polite" maxFontSizeMultiplier={1.3}>
          {position}
        </Text>
        {step && (
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
            {t('organizer.wizard.nextStep', { stepName: t(`organizer.steps.${nextStepName}.name`) })}
          </Text>
        )}
      </Row>
    </Column>
  );
}

const createStyles = ({ colors, spacing }) =>
  StyleSheet.create({
    progress: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
    mark: { flex: 1, height: 6, borderRadius: 3, backgroundColor: colors.outline },
    doneMark: { backgroundColor: colors.text },
    currentMark: { backgroundColor: colors.accent },
  });
