import { getBanRules, hasBans, isTournamentOpen } from '@cupside/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../components/Card.js';
import { Crest } from '../../../components/football/Crest.js';
import { EventIcon } from '../../../components/football/EventIcon.js';
import { ListRow } from '../../../components/ListRow.js';
import { useToast } from '../../../components/overlay/Toast.js';
import { Section } from '../../../components/Section.js';
import { formatBan } from '../../../i18n/disciplineTexts.js';
import { formatPlayerName } from '../../../i18n/matchNames.js';
import { useBans, useDisciplineEdits } from '../../../queries/competition/disciplineQueries.js';
import { BanRulesSheet } from './BanRulesSheet.js';

function BanRow({ ban, player, team }) {
  return (
    <ListRow
      leading={<Crest team={team} size={40} />}
      title={formatPlayerName(player)}
      caption={[team?.name, formatBan(ban)].filter(Boolean).join(' · ')}
      trailing={<EventIcon type={ban.reason} size={18} />}
    />
  );
}

/** The ban rules, and the players who are banned under them. */
export function BanSection({ tournament, teamsById, rosterById }) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { setBanRules } = useDisciplineEdits(tournament.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const rules = getBanRules(tournament);
  const activeBans = useBans(tournament).filter((ban) => ban.remainingMatchCount > 0);
  const ruleTexts = ['redCardBanLength', 'yellowCardLimit']
    .filter((name) => rules[name] > 0)
    .map((name) => t(`competition.discipline.${name}.summary`, { count: rules[name] }));

  async function handleSubmit(banRules) {
    await setBanRules(banRules);
    setIsSheetOpen(false);
    showToast(t('competition.discipline.rulesSaved'));
  }

  return (
    <Section title={t('competition.discipline.bans')}>
      <RowGroup>
        <ListRow
          icon="cards-outline"
          title={t('competition.discipline.rules')}
          caption={ruleTexts.join('\n') || t('competition.discipline.noRules')}
          onPress={isTournamentOpen(tournament) ? () => setIsSheetOpen(true) : undefined}
        />
        {hasBans(rules) && activeBans.length === 0 && (
          <ListRow icon="check" tone="success" title={t('competition.discipline.noBans')} />
        )}
        {activeBans.map((ban) => {
          const player = rosterById.get(ban.playerId);
          return <BanRow key={ban.playerId} ban={ban} player={player} team={teamsById.get(player?.teamId)} />;
        })}
      </RowGroup>
      {isSheetOpen && <BanRulesSheet rules={rules} onSubmit={handleSubmit} onClose={() => setIsSheetOpen(false)} />}
    </Section>
  );
}
