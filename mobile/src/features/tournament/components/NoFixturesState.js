import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState.js';
import { PageScroll } from '../../../components/PageScroll.js';
import { useCanManageMatches } from '../hooks/useCanManageMatches.js';

/** A tab before fixtures exist. It leads an organizer to the dashboard. */
export function NoFixturesState({ tournamentId, icon, title, message, onRefresh }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canManage = useCanManageMatches(tournamentId);
  const setupAction = {
    label: t('tournament.continueSetup'),
    onPress: () => navigation.navigate('Dashboard', { tournamentId }, { pop: true }),
  };
  return (
    <PageScroll onRefresh={onRefresh}>
      <EmptyState
        icon={icon}
        title={title}
        message={canManage ? t('tournament.setupMessage') : message}
        action={canManage ? setupAction : undefined}
      />
    </PageScroll>
  );
}
