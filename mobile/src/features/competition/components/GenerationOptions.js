import { allowsThirdPlaceMatch } from '@cupside/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../components/Card.js';
import { ListRow } from '../../../components/ListRow.js';
import { SwitchRow } from '../../../components/OptionRows.js';
import { LeagueOptionsSheet } from './LeagueOptionsSheet.js';
import { SeedingSheet } from './SeedingSheet.js';

function formatOptions(t, { legCount, groupCount, qualifierCount, hasThirdPlaceMatch }) {
  const parts = [
    legCount === 2 && t('competition.options.twoLegs'),
    groupCount > 1 && t('competition.options.groupCount', { count: groupCount }),
    qualifierCount > 0 && t('competition.options.entrantCount', { count: qualifierCount * groupCount }),
    hasThirdPlaceMatch && t('football.thirdPlace'),
  ];
  return parts.filter(Boolean).join(' · ') || t('competition.options.caption');
}

/** The rows that change the preview, and their sheets. `teams` are in seed order. */
export function GenerationOptions({
  format,
  teams,
  options,
  matchCount,
  errorMessage,
  onOptionsChange,
  onSeedsChange,
}) {
  const { t } = useTranslation();
  const [sheetName, setSheetName] = useState(null);
  const isKnockout = format === 'knockout';
  const teamCount = teams.length;
  const closeSheet = () => setSheetName(null);
  return (
    <>
      <RowGroup>
        {!isKnockout && (
          <ListRow
            icon="tune-variant"
            title={t('competition.options.title')}
            caption={formatOptions(t, options)}
            onPress={() => setSheetName('options')}
          />
        )}
        {(isKnockout || options.groupCount > 1) && (
          <ListRow
            icon="format-list-numbered"
            title={t('competition.seeding.title')}
            caption={t('competition.seeding.caption')}
            onPress={() => setSheetName('seeding')}
          />
        )}
        {isKnockout && allowsThirdPlaceMatch({ format, teamCount, options }) && (
          <SwitchRow
            icon="podium-bronze"
            title={t('football.thirdPlace')}
            caption={t('competition.options.thirdPlaceCaption')}
            value={options.hasThirdPlaceMatch}
            onChange={(isOn) => onOptionsChange({ hasThirdPlaceMatch: isOn })}
          />
        )}
      </RowGroup>
      {sheetName === 'options' && (
        <LeagueOptionsSheet
          {...{ teamCount, matchCount, options, errorMessage }}
          onChange={onOptionsChange}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'seeding' && (
        <SeedingSheet teams={teams} groupCount={options.groupCount} onChange={onSeedsChange} onClose={closeSheet} />
      )}
    </>
  );
}
