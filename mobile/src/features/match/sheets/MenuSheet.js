import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../../components/overlay/ActionSheet.js';
import { getPairingName } from '../matchTexts.js';

// These always have a button on the screen itself.
const MAIN_ACTION_NAMES = ['start', 'pauseClock', 'restartClock', 'finish'];

export function MenuSheet({ matchData, editor, actions }) {
  const { t } = useTranslation();
  const rows = Object.entries(actions)
    .filter(([name]) => !MAIN_ACTION_NAMES.includes(name))
    .map(([name, { icon, label, onPress }]) => ({
      icon,
      title: label,
      tone: name === 'reset' ? 'error' : undefined,
      onPress,
    }));
  return (
    <ActionSheet
      title={t('match.menu')}
      subtitle={getPairingName(matchData.match, matchData)}
      actions={rows}
      onClose={editor.closeSheet}
    />
  );
}
