import { getPlayerTeamId, isPlayed, isVoidGoal } from '@cupside/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Button } from '../../../components/Button.js';
import { Card, RowGroup } from '../../../components/Card.js';
import { Crest } from '../../../components/football/Crest.js';
import { EventIcon } from '../../../components/football/EventIcon.js';
import { useTextScale } from '../../../components/football/useTextScale.js';
import { Icon } from '../../../components/Icon.js';
import { Section } from '../../../components/Section.js';
import { Column, Row } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { Touchable } from '../../../components/Touchable.js';
import { spacing, TOUCH_TARGET } from '../../../theme/tokens.js';
import { getEventSubject, getEventSummary } from '../matchTexts.js';

const RECENT_EVENT_COUNT = 8;
const MIN_WIDTH_FOR_SYNC_LABEL = 360;

function SyncMark({ isWaiting }) {
  const { t } = useTranslation();
  const hasLabel = useWindowDimensions().width / useTextScale(1.4) >= MIN_WIDTH_FOR_SYNC_LABEL;
  if (!isWaiting) return <Icon name="check" size={18} color="success" />;
  return (
    <Row gap="xs">
      <Icon name="clock-outline" size={hasLabel ? 14 : 18} color="warning" />
      {hasLabel && (
        <Text variant="captionStrong" color="warning" maxFontSizeMultiplier={1.4}>
          {t('match.events.waiting')}
        </Text>
      )}
    </Row>
  );
}

function findCaptionKey(match, event) {
  if (event.isAbandoned) return 'match.events.abandoned';
  if (isVoidGoal(match, event)) return 'match.events.notCounted';
  return event.isOwnGoal ? 'football.event.ownGoal' : null;
}

function EventRow({ event, matchData, editor, isEditable }) {
  const { t } = useTranslation();
  const { match, teamsById } = matchData;
  const subject = getEventSubject(event, matchData);
  const summary = getEventSummary(event, subject);
  const team = teamsById.get(getPlayerTeamId(match, event));
  const captionKey = findCaptionKey(match, event);
  const canAddScorer = isEditable && isPlayed(match) && event.type === 'goal' && !event.playerId;
  const sheetParams = { event, previousEvent: event };
  return (
    <Column>
      <Touchable
        aria-label={[summary, team?.name, event.isWaiting && t('match.events.waiting')].filter(Boolean).join(', ')}
        disabled={!isEditable}
        onPress={() => editor.openSheet(event.type === 'incident' ? 'incident' : 'correction', sheetParams)}
        style={styles.row}
      >
        <Text variant="label" weight={700} isTabular maxFontSizeMultiplier={1.4} style={styles.minute}>
          {event.minute === null ? '–' : t('football.minute', { minute: event.minute })}
        </Text>
        <EventIcon type={event.type} isOwnGoal={event.isOwnGoal} />
        <Row gap="sm" isFlexible>
          <Column style={styles.texts}>
            <Text variant="bodyStrong" numberOfLines={2} maxFontSizeMultiplier={1.4}>
              {subject}
            </Text>
            {captionKey && (
              <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4}>
                {t(captionKey)}
              </Text>
            )}
          </Column>
          {team && <Crest team={team} size={16} />}
        </Row>
        <SyncMark isWaiting={event.isWaiting} />
        {isEditable && <Icon name="pencil-outline" size={18} color="textTertiary" />}
      </Touchable>
      {canAddScorer && (
        <Button
          variant="link"
          icon="account-plus-outline"
          label={t('match.events.addScorer')}
          aria-label={t('match.events.addScorerFor', { teamName: teamsById.get(event.teamId).name })}
          onPress={() => editor.openSheet('playerPicker', sheetParams)}
          style={styles.addScorer}
        />
      )}
    </Column>
  );
}

/** The last recorded event comes first. */
export function EventList({ matchData, editor, isEditable }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const events = matchData.events.filter(({ type }) => type !== 'appearance').reverse();
  const shownEvents = isExpanded ? events : events.slice(0, RECENT_EVENT_COUNT);
  const isLive = matchData.match.status === 'live';
  if (events.length === 0 && !(isEditable && isPlayed(matchData.match))) return null;

  return (
    <Section title={t(isLive ? 'match.events.recentTitle' : 'match.events.title')}>
      {events.length === 0 ? (
        <Card variant="inset" padding="lg">
          <Text variant="detail" color="textSecondary" align="center">
            {t('match.events.empty')}
          </Text>
        </Card>
      ) : (
        <RowGroup>
          {shownEvents.map((event) => (
            <EventRow key={event.id} event={event} matchData={matchData} editor={editor} isEditable={isEditable} />
          ))}
        </RowGroup>
      )}
      {shownEvents.length < events.length && (
        <Button
          variant="link"
          label={t('match.events.seeAll', { count: events.length })}
          trailingIcon="chevron-down"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  minute: { minWidth: 28 },
  texts: { flexShrink: 1 },
  addScorer: { alignSelf: 'flex-start', marginLeft: 36, marginTop: -spacing.sm },
});
