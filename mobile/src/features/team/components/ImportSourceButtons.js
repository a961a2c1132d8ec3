import { LIMITS } from '@cupside/domain';
import { getStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAdapters } from '../../../adapters/AdaptersContext.js';
import { Button } from '../../../components/Button.js';
import { Row } from '../../../components/Stack.js';

/** `onError` receives a translated message. */
export function ImportSourceButtons({ onText, onError }) {
  const { t } = useTranslation();
  const { textFilePicker } = useAdapters();

  async function pasteText() {
    const text = await getStringAsync();
    if (text.trim()) onText(text);
    else onError(t('teamImport.emptyClipboard'));
  }

  async function pickFile() {
    const file = await textFilePicker.pickFile();
    if (!file) return;
    if (file.byteCount > LIMITS.pastedTextBytes) onError(t('teamImport.errors.text-too-large'));
    else if (file.byteCount === 0) onError(t('teamImport.emptyFile'));
    else onText(await file.readText());
  }

  return (
    <Row gap="sm" align="stretch" isWrapped>
      <Button
        variant="secondary"
        isCompact
        icon="content-paste"
        label={t('teamImport.paste')}
        onPress={() => pasteText().catch(() => onError(t('teamImport.unreadableClipboard')))}
        style={styles.button}
      />
      <Button
        variant="secondary"
        isCompact
        icon="file-table-outline"
        label={t('teamImport.chooseFile')}
        onPress={() => pickFile().catch(() => onError(t('teamImport.errors.unreadable-text')))}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
