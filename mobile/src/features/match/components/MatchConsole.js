import { findLockReason } from '@cupside/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Banner } from '../../../components/Banner.js';
import { PageScroll } from '../../../components/PageScroll.js';
import { Column } from '../../../components/Stack.js';
import { useUnsentEdits } from '../../../queries/queue/useUnsentEdits.js';
import { spacing } from '../../../theme/tokens.js';
import { ActiveSheet } from '../sheets/ActiveSheet.js';
import { useMatchActions } from '../useMatchActions.js';
import { useMatchEditor } from '../useMatchEditor.js';
import { ActionPanel } from './ActionPanel.js';
import { ConsoleFooter } from './ConsoleFooter.js';
import { ConsoleHeader, ConsoleScoreboard } from './ConsoleHeader.js';
import { DoubleTapGuard } from './DoubleTapGuard.js';
import { EventList } from './EventList.js';
import { SyncStatus } from './SyncStatus.js';

/** Below this window height, the scoreboard scrolls and the keys shrink, so that the events keep some room. */
const MIN_FULL_LAYOUT_HEIGHT = 720;

export function MatchConsole({ matchData, query }) {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  const { match, tournament } = matchData;
  const editor = useMatchEditor(matchData);
  const { waitingEntries, heldEntries } = useUnsentEdits({ tournamentId: tournament.id, matchId: match.id });
  const hasHeldEdits = heldEntries.length > 0;
  const availableActions = useMatchActions(matchData, editor);
  const lockReason = findLockReason(matchData);
  const isEditable = lockReason !== 'tournamentClosed' && !hasHeldEdits;
  const actions = isEditable ? availableActions : {};
  const isCompact = height / fontScale < MIN_FULL_LAYOUT_HEIGHT;
  const summary = (
    <>
      <ConsoleScoreboard matchData={matchData} />
      <SyncStatus waitingCount={waitingEntries.length} hasHeldEdits={hasHeldEdits} query={query} />
    </>
  );

  return (
    <>
      <ConsoleHeader matchData={matchData} onOpenMenu={isEditable ? () => editor.openSheet('menu') : null} />
      {!isCompact && summary}
      <DoubleTapGuard resetKey={editor.confirmation} style={styles.body}>
        <PageScroll onRefresh={query.refetch} gap={null} contentContainerStyle={styles.scrollContent}>
          {isCompact && summary}
          <Column gap="md" style={styles.sections}>
            {lockReason && (
              <Banner
                icon="lock-outline"
                title={t(`match.locks.${lockReason}.title`)}
                message={t(`match.locks.${lockReason}.message`)}
              />
            )}
            {match.status === 'postponed' && (
              <Banner tone="warning" icon="calendar-clock" title={t('football.noNewDate')} />
            )}
            <ActionPanel matchData={matchData} actions={actions} />
            <EventList matchData={matchData} editor={editor} isEditable={isEditable} />
          </Column>
        </PageScroll>
        {isEditable && <ConsoleFooter matchData={matchData} editor={editor} actions={actions} isCompact={isCompact} />}
      </DoubleTapGuard>
      <ActiveSheet matchData={matchData} editor={editor} actions={actions} />
    </>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  scrollContent: { paddingHorizontal: 0, paddingTop: 0 },
  sections: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
