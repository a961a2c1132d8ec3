import { hasStarted, listTeamsWithoutFixtures } from '@cupside/domain';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner.js';

/** Shown while a team that was added after generation has no matches. */
export function RegenerationNotice({ teams, matches, onRegenerate }) {
  const { t } = useTranslation();
  const omittedTeams = listTeamsWithoutFixtures({ teams, matches });
  if (omittedTeams.length === 0) return null;
  const values = { count: omittedTeams.length, teamName: omittedTeams[0].name };
  if (matches.some(hasStarted)) {
    return (
      <Banner
        tone="warning"
        icon="calendar-lock-outline"
        title={t('team.regeneration.omitted', values)}
        message={t('team.regeneration.blocked')}
      />
    );
  }
  return (
    <Banner
      tone="warning"
      icon="calendar-alert"
      title={t('team.regeneration.title')}
      message={t('team.regeneration.omitted', values)}
      action={{ label: t('team.regeneration.action'), onPress: onRegenerate }}
    />
  );
}
