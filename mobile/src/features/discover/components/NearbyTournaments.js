import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button.js';
import { PageList } from '../../../components/PageScroll.js';
import { QueryState } from '../../../components/QueryState.js';
import { Section } from '../../../components/Section.js';
import { Column } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { useNearbyTournamentsQuery } from '../../../queries/discover/useNearbyTournamentsQuery.js';
import { NearbyCard } from './NearbyCard.js';
import { NearbyMap } from './NearbyMap.js';

function NoneNearby({ onCreate }) {
  const { t } = useTranslation();
  return (
    <Column gap="sm" align="center" justify="center" style={styles.empty}>
      <Text variant="headline" role="heading" align="center">
        {t('discover.nearby.emptyTitle')}
      </Text>
      <Text color="textSecondary" align="center">
        {t('discover.nearby.emptyMessage')}
      </Text>
      <Button icon="plus" label={t('discover.nearby.create')} onPress={onCreate} style={styles.createButton} />
    </Column>
  );
}

/** The map above the list. A tapped pin highlights its card and scrolls to it. */
export function NearbyTournaments({ position, onRefreshPosition, onOpen, onCreate }) {
  const { t } = useTranslation();
  const query = useNearbyTournamentsQuery(position);
  const listRef = useRef(null);
  const [selectedId, setSelectedId] = useState(null);
  const { refetch } = query;

  // No listener keeps this list current, so it reloads whenever the user comes back to it.
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

  function selectTournament(tournamentId) {
    setSelectedId(tournamentId);
    if (!tournamentId) return;
    listRef.current?.scrollToIndex({ index: query.data.findIndex(({ id }) => id === tournamentId), viewOffset: 8 });
  }

  function scrollToEstimatedOffset({ index, averageItemLength }) {
    listRef.current.scrollToOffset({ offset: index * averageItemLength });
  }

  return (
    <>
      <NearbyMap
        position={position}
        tournaments={query.data ?? []}
        selectedId={selectedId}
        onSelect={selectTournament}
      />
      <QueryState query={query}>
        {(tournaments) => (
          <PageList
            ref={listRef}
            data={tournaments}
            extraData={selectedId}
            onRefresh={() => Promise.all([onRefreshPosition(), refetch()])}
            onScrollToIndexFailed={scrollToEstimatedOffset}
            renderItem={({ item }) => (
              <NearbyCard tournament={item} isSelected={item.id === selectedId} onPress={() => onOpen(item.id)} />
            )}
            ListHeaderComponentStyle={styles.listHeader}
            ListHeaderComponent={
              tournaments.length > 0 ? (
                <Section
                  title={t('discover.nearby.count', { count: tournaments.length })}
                  detail={t('discover.nearby.order')}
                />
              ) : null
            }
            ListEmptyComponent={<NoneNearby onCreate={onCreate} />}
          />
        )}
      </QueryState>
    </>
  );
}

const styles = StyleSheet.create({
  listHeader: { paddingVertical: 4 },
  empty: { flexGrow: 1, paddingVertical: 16 },
  createButton: { marginTop: 12 },
});
