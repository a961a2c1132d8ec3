import { createObjectSchema, findLinkToken, pastedLinkSchema } from '@cupside/domain';
import { getStringAsync } from 'expo-clipboard';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import linkArtwork from '../../../assets/artwork/link.svg';
import { Button } from '../../../components/Button.js';
import { Card } from '../../../components/Card.js';
import { FormLayout } from '../../../components/FormLayout.js';
import { FormTextField } from '../../../components/FormTextField.js';
import { Header } from '../../../components/Header.js';
import { Icon } from '../../../components/Icon.js';
import { ListRow } from '../../../components/ListRow.js';
import { Screen } from '../../../components/Screen.js';
import { Column } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { useSchemaForm } from '../../../components/useSchemaForm.js';
import { usePendingLink } from '../../../queries/link/usePendingLink.js';

/** Below this window height, in unscaled text units, the artwork would push the field out of view. */
const MIN_HEIGHT_FOR_ARTWORK = 760;

const pasteSchema = createObjectSchema({ text: pastedLinkSchema });

export function PasteLinkScreen({ navigation }) {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  const { savePendingLink } = usePendingLink();
  const { control, setValue, setError, createSubmitHandler } = useSchemaForm(pasteSchema, { text: '' });

  const handleSubmit = createSubmitHandler(({ text }) => {
    navigation.goBack();
    savePendingLink(findLinkToken(text));
  });

  async function handlePaste() {
    try {
      setValue('text', await getStringAsync(), { shouldValidate: true });
    } catch {
      setError('text', { message: t('link.paste.clipboardDenied') });
    }
  }

  return (
    <Screen>
      <Header isModal />
      <FormLayout footer={<Button label={t('link.paste.submit')} onPress={handleSubmit} />}>
        {height / fontScale >= MIN_HEIGHT_FOR_ARTWORK && (
          <Image source={linkArtwork} accessibilityLabel="" contentFit="contain" style={styles.artwork} />
        )}
        <Column gap="xs">
          <Text variant="title" role="heading" align="center">
            {t('link.paste.title')}
          </Text>
          <Text color="textSecondary" align="center">
            {t('link.paste.message')}
          </Text>
        </Column>
        <FormTextField
          control={control}
          name="text"
          label={t('link.paste.label')}
          requiredMessage={t('link.paste.required')}
          multiline
          autoCapitalize="none"
          autoCorrect={false}
        />
        <Button
          variant="secondary"
          isCompact
          icon="content-paste"
          label={t('link.paste.paste')}
          onPress={handlePaste}
        />
        <Card variant="inset">
          <ListRow
            leading={<Icon name="qrcode-scan" size={26} color="textSecondary" />}
            title={t('link.paste.qrTitle')}
            caption={t('link.paste.qrCaption')}
          />
        </Card>
      </FormLayout>
    </Screen>
  );
}

const styles = StyleSheet.create({ artwork: { alignSelf: 'center', width: 182, height: 154 } });
