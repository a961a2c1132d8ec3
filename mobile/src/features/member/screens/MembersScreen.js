import { isTournamentOpen } from '@cupside/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card.js';
import { EmptyState } from '../../../components/EmptyState.js';
import { Header } from '../../../components/Header.js';
import { ListRow } from '../../../components/ListRow.js';
import { QueryState } from '../../../components/QueryState.js';
import { Screen } from '../../../components/Screen.js';
import { SegmentedControl } from '../../../components/SegmentedControl.js';
import { useMemberDirectoryQuery } from '../../../queries/member/useMemberDirectoryQuery.js';
import { useMemberListQuery } from '../../../queries/member/useMemberListQuery.js';
import { MemberActionSheet } from '../components/MemberActionSheet.js';
import { MemberList } from '../components/MemberList.js';
import { MemberMenu } from '../components/MemberMenu.js';

const STATES = ['approved', 'removed'];

function InvitationCard({ onPress }) {
  const { t } = useTranslation();
  return (
    <Card variant="inset">
      <ListRow
        icon="account-multiple-plus-outline"
        title={t('member.list.inviteTitle')}
        caption={t('member.list.inviteCaption')}
        onPress={onPress}
      />
    </Card>
  );
}

function MemberDirectory({ query, openRoute }) {
  const { t } = useTranslation();
  const directory = query.data;
  const { tournament } = directory;
  const [state, setState] = useState('approved');
  const [menuMember, setMenuMember] = useState(null);
  const [selection, setSelection] = useState(null);
  const hasOnlyOwner = state === 'approved' && directory.approved.totalCount === 1;
  const tabs = STATES.map((value) => ({
    value,
    label: t(`member.list.tabs.${value}`, { memberCount: directory[value].totalCount }),
  }));

  return (
    <>
      <MemberList
        query={query}
        list={directory[state]}
        trailingIcon="dots-vertical"
        onSelect={setMenuMember}
        header={<SegmentedControl options={tabs} value={state} onChange={setState} />}
        footer={
          hasOnlyOwner && isTournamentOpen(tournament) ? <InvitationCard onPress={() => openRoute('Links')} /> : null
        }
        emptyState={
          <EmptyState
            icon="account-check-outline"
            title={t('member.list.noneRemovedTitle')}
            message={t('member.list.noneRemovedMessage')}
          />
        }
      />
      {menuMember && (
        <MemberMenu
          member={menuMember}
          directory={directory}
          onSelectAction={(action) => setSelection({ action, member: menuMember })}
          onOpenCard={() => openRoute('PlayerCard', { playerId: menuMember.playerId })}
          onClose={() => setMenuMember(null)}
        />
      )}
      {selection && <MemberActionSheet {...selection} directory={directory} onClose={() => setSelection(null)} />}
    </>
  );
}

export function MembersScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { tournamentId } = route.params;
  const query = useMemberDirectoryQuery(tournamentId, {
    approved: useMemberListQuery({ tournamentId, state: 'approved' }),
    removed: useMemberListQuery({ tournamentId, state: 'removed' }),
  });
  const openRoute = (name, params) => navigation.navigate(name, { tournamentId, ...params });
  return (
    <Screen>
      <Header title={t('member.list.title')} subtitle={query.data?.tournament.name} />
      <QueryState query={query}>{() => <MemberDirectory query={query} openRoute={openRoute} />}</QueryState>
    </Screen>
  );
}
