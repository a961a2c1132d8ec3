import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/Avatar.js';
import { Button } from '../../../components/Button.js';
import { RowGroup } from '../../../components/Card.js';
import { ListRow } from '../../../components/ListRow.js';
import { useToast } from '../../../components/overlay/Toast.js';
import { Section } from '../../../components/Section.js';
import { useIsTextLarge } from '../../../components/useIsTextLarge.js';
import { formatDayAndTime } from '../../../i18n/formatDates.js';
import { useDecideClaimsMutation } from '../../../queries/link/captaincyMutations.js';

/** An organizer's one decision on all of a team's claims. `captain` is the current captain's roster entry, if any. */
export function CaptaincyClaims({ team, claimants, captain }) {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();
  const { showToast, showErrorToast } = useToast();
  const { mutateAsync: decideClaims, isPending, variables } = useDecideClaimsMutation();

  function getDecisionProps(claimant) {
    const playerId = claimant?.id ?? null;
    const isLoading = isPending && variables.playerId === playerId;
    const confirmationKey = captain ? 'link.claim.replaced' : 'link.claim.confirmed';
    const message = t(claimant ? confirmationKey : 'link.claim.declined', { name: claimant?.name });
    return {
      isLoading,
      disabled: isPending && !isLoading,
      onPress: () =>
        decideClaims({ tournamentId: team.tournamentId, teamId: team.id, playerId }).then(
          () => showToast(message),
          showErrorToast,
        ),
    };
  }

  return (
    <Section title={t('link.claim.title', { count: claimants.length })}>
      <RowGroup variant="accent">
        {claimants.map((claimant) => (
          <ListRow
            key={claimant.id}
            leading={!isTextLarge && <Avatar id={claimant.id} name={claimant.name} />}
            title={claimant.name}
            caption={formatDayAndTime(claimant.captaincyClaim.claimedAt)}
            trailing={
              <Button
                isCompact
                maxFontScale={1.3}
                label={t('link.claim.confirm')}
                aria-label={t('link.claim.confirmLabel', { name: claimant.name })}
                {...getDecisionProps(claimant)}
              />
            }
          />
        ))}
        <Button
          variant="text"
          label={t(captain ? 'link.claim.keepCaptain' : 'link.claim.declineAll', { name: captain?.name })}
          {...getDecisionProps(null)}
        />
      </RowGroup>
    </Section>
  );
}
