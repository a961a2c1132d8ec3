import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../../components/Avatar.js';
import { Icon } from '../../../components/Icon.js';
import { useToast } from '../../../components/overlay/Toast.js';
import { Column, Row } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { useMergePlayerMutation } from '../../../queries/member/memberMutations.js';
import { describeMember } from '../describeMember.js';
import { ConfirmationSheet } from './ConfirmationSheet.js';
import { ConsequenceList } from './ConsequenceList.js';

const AVATAR_SIZE = 56;

function Identity({ avatar, caption }) {
  return (
    <Column isFlexible align="center" gap="xs">
      <Avatar {...avatar} size={AVATAR_SIZE} />
      <Text variant="bodyStrong" align="center">
        {avatar.name}
      </Text>
      <Text variant="caption" color="textSecondary" align="center">
        {caption}
      </Text>
    </Column>
  );
}

/** Confirms merging the roster entry `player` into `member`. */
export function MergeSheet({ player, member, directory, onClose, onDone }) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const mutation = useMergePlayerMutation();
  const { avatar, team: memberTeam } = describeMember({ t, member, directory });
  const team = memberTeam ?? directory.teamsById.get(player.teamId);
  const { tournamentId, userId, displayName: name } = member;

  function handleSuccess() {
    showToast(t('member.merge.done', { name }));
    onDone();
  }

  return (
    <ConfirmationSheet
      title={t('member.merge.question')}
      mutation={mutation}
      confirmLabel={t('member.merge.confirm')}
      onConfirm={() => mutation.mutate({ tournamentId, userId, playerId: player.id }, { onSuccess: handleSuccess })}
      onClose={onClose}
    >
      <Row gap="sm" align="flex-start">
        <Identity
          avatar={{ id: player.id, name: player.name }}
          caption={t(player.userId ? 'member.merge.guestRecord' : 'member.merge.nameOnlyRecord')}
        />
        <Column justify="center" style={styles.arrow}>
          <Icon name="arrow-right" color="accentText" />
        </Column>
        <Identity avatar={avatar} caption={t('member.merge.member')} />
      </Row>
      <ConsequenceList
        items={[
          { icon: 'soccer', text: t('member.merge.events', { name }) },
          team && {
            icon: 'tshirt-crew-outline',
            text: t(memberTeam ? 'member.merge.keepsTeam' : 'member.merge.joinsTeam', { name, teamName: team.name }),
          },
          player.userId && { icon: 'cellphone-off', text: t('member.merge.guestLosesAccess') },
          { icon: 'lock-outline', text: t('member.merge.isFinal') },
        ]}
      />
    </ConfirmationSheet>
  );
}

const styles = StyleSheet.create({ arrow: { height: AVATAR_SIZE } });
