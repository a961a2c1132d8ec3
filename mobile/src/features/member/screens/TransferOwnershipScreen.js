import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card.js';
import { EmptyState } from '../../../components/EmptyState.js';
import { Header } from '../../../components/Header.js';
import { ListRow } from '../../../components/ListRow.js';
import { QueryState } from '../../../components/QueryState.js';
import { Screen } from '../../../components/Screen.js';
import { useMemberDirectoryQuery } from '../../../queries/member/useMemberDirectoryQuery.js';
import { useMemberListQuery } from '../../../queries/member/useMemberListQuery.js';
import { useSession } from '../../../queries/session/SessionContext.js';
import { MemberActionSheet } from '../components/MemberActionSheet.js';
import { MemberList } from '../components/MemberList.js';

function OwnerPicker({ query, navigation }) {
  const { t } = useTranslation();
  const { userId } = useSession();
  const [selectedMember, setSelectedMember] = useState(null);
  const { tournament, candidates } = query.data;
  const hasCandidates = candidates.members.some((member) => member.userId !== userId);

  return (
    <>
      <MemberList
        query={query}
        list={candidates}
        excludedUserId={userId}
        onSelect={setSelectedMember}
        header={
          hasCandidates && (
            <Card variant="accent">
              <ListRow
                icon="crown-outline"
                tone="brand"
                title={t('member.transfer.prompt')}
                caption={t('member.transfer.explanation')}
              />
            </Card>
          )
        }
        emptyState={
          <EmptyState
            icon="crown-outline"
            title={t('member.transfer.emptyTitle')}
            message={t('member.transfer.emptyMessage')}
            action={{
              label: t('member.list.inviteTitle'),
              onPress: () => navigation.navigate('Links', { tournamentId: tournament.id }),
            }}
          />
        }
      />
      {selectedMember && (
        <MemberActionSheet
          // eslint-disable-next-line i18next/no-literal-string -- an action name, not text
          action="transfer"
          member={selectedMember}
          directory={query.data}
          onClose={() => setSelectedMember(null)}
          onDone={() => navigation.goBack()}
        />
      )}
    </>
  );
}

export function TransferOwnershipScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { tournamentId } = route.params;
  const query = useMemberDirectoryQuery(tournamentId, {
    candidates: useMemberListQuery({ tournamentId, isRegisteredOnly: true }),
  });
  return (
    <Screen>
      <Header title={t('member.actions.transfer.title')} subtitle={query.data?.tournament.name} />
      <QueryState query={query}>{() => <OwnerPicker query={query} navigation={navigation} />}</QueryState>
    </Screen>
  );
}
