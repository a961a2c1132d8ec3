import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton.js';

/** Opens the menu of the team or player called `name`. */
export function RowMenuButton({ name, onPress }) {
  const { t } = useTranslation();
  return <IconButton icon="dots-vertical" variant="plain" label={t('team.menu.open', { name })} onPress={onPress} />;
}
