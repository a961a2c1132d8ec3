import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../../components/Button.js';
import { FormLayout } from '../../../../components/FormLayout.js';
import { Row } from '../../../../components/Stack.js';
import { Text } from '../../../../components/Text.js';
import { spacing } from '../../../../theme/tokens.js';

/** `action` is the props of the main `Button`. */
export function WizardPage({ stepName, action, errorMessage, onBack, children }) {
  const { t } = useTranslation();
  const footer = (
    <Row gap="md" align="stretch">
      {onBack && <Button variant="secondary" label={t('common.back')} onPress={onBack} style={styles.back} />}
      <Button {...action} style={styles.action} />
    </Row>
  );
  return (
    <FormLayout footer={footer} errorMessage={errorMessage}>
      <Text variant="title" role="heading">
        {t(`organizer.steps.${stepName}.question`)}
      </Text>
      {children}
    </FormLayout>
  );
}

const styles = StyleSheet.create({
  back: { minWidth: '27%', paddingHorizontal: spacing.md },
  action: { flex: 1, paddingHorizontal: spacing.md },
});
