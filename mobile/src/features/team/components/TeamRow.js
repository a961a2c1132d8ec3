import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../../components/Badge.js';
import { Crest } from '../../../components/football/Crest.js';
import { ListRow } from '../../../components/ListRow.js';
import { Row } from '../../../components/Stack.js';
import { RowMenuButton } from './RowMenuButton.js';

export function TeamRow({ team, playerCount, onPress, onOpenMenu }) {
  const { t } = useTranslation();
  const caption = t(team.isWaiting ? 'team.list.playerCountWaiting' : 'team.list.playerCount', { count: playerCount });
  return (
    <Row>
      <ListRow
        leading={<Crest team={team} size={34} />}
        title={team.name}
        caption={caption}
        aria-label={[team.name, caption, team.isWithdrawn && t('football.withdrawn')].filter(Boolean).join(', ')}
        trailing={team.isWithdrawn ? <Badge tone="error" label={t('football.withdrawn')} /> : null}
        onPress={onPress}
        style={styles.main}
      />
      {onOpenMenu && <RowMenuButton name={team.name} onPress={onOpenMenu} />}
    </Row>
  );
}

const styles = StyleSheet.create({ main: { flex: 1 } });
