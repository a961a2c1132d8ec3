import { allowsThirdPlaceMatch, getMaxGroupCount, getQualifierRange } from '@cupside/domain';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button.js';
import { RowGroup } from '../../../components/Card.js';
import { StepperRow, SwitchRow } from '../../../components/OptionRows.js';
import { Sheet } from '../../../components/overlay/Sheet.js';

const INITIAL_LEAGUE_QUALIFIER_COUNT = 4;
const INITIAL_GROUP_QUALIFIER_COUNT = 2;

function formatGroupSize(t, { teamCount, groupCount }) {
  if (groupCount === 1) return t('competition.options.singleTable');
  const [min, max] = [Math.floor(teamCount / groupCount), Math.ceil(teamCount / groupCount)];
  return t(min === max ? 'competition.options.groupSize' : 'competition.options.groupSizeRange', { min, max });
}

/** `onChange` receives the changed options, which the caller clamps. */
export function LeagueOptionsSheet({ teamCount, matchCount, options, errorMessage, onChange, onClose }) {
  const { t } = useTranslation();
  const { legCount, groupCount, qualifierCount, hasThirdPlaceMatch } = options;
  const hasGroups = groupCount > 1;
  const maxGroupCount = getMaxGroupCount(teamCount);
  const getInitialQualifierCount = (count) =>
    count > 1 ? INITIAL_GROUP_QUALIFIER_COUNT : INITIAL_LEAGUE_QUALIFIER_COUNT;

  function changeGroupCount(count) {
    // `qualifierCount` changes its meaning between one table and several.
    const isMeaningChanged = qualifierCount > 0 && count > 1 !== hasGroups;
    onChange({
      groupCount: count,
      qualifierCount: isMeaningChanged ? getInitialQualifierCount(count) : qualifierCount,
    });
  }

  return (
    <Sheet
      title={t('competition.options.title')}
      subtitle={t('competition.generation.matchCount', { count: matchCount })}
      errorMessage={errorMessage}
      onClose={onClose}
      footer={<Button label={t('competition.seeding.done')} onPress={onClose} />}
    >
      <RowGroup>
        <SwitchRow
          title={t('competition.options.twoLegs')}
          caption={t('competition.options.twoLegsCaption')}
          value={legCount === 2}
          onChange={(isOn) => onChange({ legCount: isOn ? 2 : 1 })}
        />
        {maxGroupCount > 1 && (
          <StepperRow
            title={t('competition.options.groups')}
            caption={formatGroupSize(t, { teamCount, groupCount })}
            value={groupCount}
            min={1}
            max={maxGroupCount}
            onChange={changeGroupCount}
          />
        )}
      </RowGroup>
      <RowGroup>
        <SwitchRow
          title={t('competition.options.playOffs')}
          caption={t(hasGroups ? 'competition.options.groupPlayOffsCaption' : 'competition.options.playOffsCaption')}
          value={qualifierCount > 0}
          onChange={(isOn) => onChange({ qualifierCount: isOn ? getInitialQualifierCount(groupCount) : 0 })}
        />
        {qualifierCount > 0 && (
          <StepperRow
            title={t(hasGroups ? 'competition.options.groupQualifiers' : 'competition.options.qualifiers')}
            caption={t('competition.options.entrantCount', { count: qualifierCount * groupCount })}
            value={qualifierCount}
            {...getQualifierRange({ teamCount, groupCount })}
            onChange={(count) => onChange({ qualifierCount: count })}
          />
        )}
        {allowsThirdPlaceMatch({ format: 'league', teamCount, options }) && (
          <SwitchRow
            title={t('football.thirdPlace')}
            caption={t('competition.options.thirdPlaceCaption')}
            value={hasThirdPlaceMatch}
            onChange={(isOn) => onChange({ hasThirdPlaceMatch: isOn })}
          />
        )}
      </RowGroup>
    </Sheet>
  );
}
