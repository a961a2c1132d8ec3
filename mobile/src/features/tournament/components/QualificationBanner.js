import { getQualificationStatus, listSlotCandidates } from '@cupside/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner.js';
import { useCanManageMatches } from '../hooks/useCanManageMatches.js';

/** Says why the play-offs have no teams or differ from the table, and leads an organizer to the qualifiers. */
export function QualificationBanner({ tournamentId, matches, standingsRows }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canManage = useCanManageMatches(tournamentId);
  const status = getQualificationStatus({ matches, standingsRows });
  const hasTie = listSlotCandidates({ matches, standingsRows }).some((slot) => slot.candidateTeamIds.length > 1);
  if (status === 'none' || status === 'pending' || (status === 'confirmed' && !hasTie)) return null;

  const action = {
    label: t('competition.qualifiers.review'),
    onPress: () => navigation.navigate('Qualifiers', { tournamentId }),
  };
  return (
    <Banner
      tone={status === 'outdated' ? 'warning' : 'info'}
      icon="tournament"
      title={t(`competition.standings.status.${status}`)}
      action={canManage ? action : undefined}
    />
  );
}
