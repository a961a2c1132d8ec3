import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/Avatar.js';
import { Card } from '../../../components/Card.js';
import { EmptyState } from '../../../components/EmptyState.js';
import { Header } from '../../../components/Header.js';
import { ListRow } from '../../../components/ListRow.js';
import { QueryState } from '../../../components/QueryState.js';
import { Screen } from '../../../components/Screen.js';
import { useMemberDirectoryQuery } from '../../../queries/member/useMemberDirectoryQuery.js';
import { useMemberListQuery } from '../../../queries/member/useMemberListQuery.js';
import { MemberList } from '../components/MemberList.js';
import { MergeSheet } from '../components/MergeSheet.js';

function MergeTargetPicker({ query, playerId, navigation }) {
  const { t } = useTranslation();
  const { candidates, rosterById } = query.data;
  // The merge rewrites the entry before its reply arrives, so the screen keeps the entry as it was on opening.
  const [player] = useState(rosterById.get(playerId));
  const [selectedMember, setSelectedMember] = useState(null);
  if (!player) return <EmptyState icon="account-off-outline" title={t('errors.player-not-mergeable')} />;

  return (
    <>
      <MemberList
        query={query}
        list={candidates}
        excludedUserId={player.userId}
        onSelect={setSelectedMember}
        header={
          <Card variant="inset">
            <ListRow
              leading={<Avatar id={player.id} name={player.name} />}
              title={t('member.merge.prompt', { name: player.name })}
              caption={t('member.merge.explanation')}
            />
          </Card>
        }
      />
      {selectedMember && (
        <MergeSheet
          player={player}
          member={selectedMember}
          directory={query.data}
          onClose={() => setSelectedMember(null)}
          onDone={() => navigation.goBack()}
        />
      )}
    </>
  );
}

export function MergePlayerScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { tournamentId, playerId } = route.params;
  const query = useMemberDirectoryQuery(tournamentId, { candidates: useMemberListQuery({ tournamentId }) });
  return (
    <Screen>
      <Header title={t('member.merge.title')} subtitle={query.data?.tournament.name} />
      <QueryState query={query}>
        {() => <MergeTargetPicker query={query} playerId={playerId} navigation={navigation} />}
      </QueryState>
    </Screen>
  );
}
