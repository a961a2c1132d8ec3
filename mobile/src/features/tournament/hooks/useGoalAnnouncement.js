import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

/** Tells a screen reader when a score of a live match rises. */
export function useGoalAnnouncement({ status, homeScore, awayScore }, { homeName, awayName }) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const previousScoreRef = useRef({ homeScore, awayScore });

  useEffect(() => {
    const isHomeGoal = homeScore > previousScoreRef.current.homeScore;
    const isAwayGoal = awayScore > previousScoreRef.current.awayScore;
    previousScoreRef.current = { homeScore, awayScore };
    if (!isFocused || status !== 'live' || !(isHomeGoal || isAwayGoal)) return;
    const teamName = isHomeGoal ? homeName : awayName;
    AccessibilityInfo.announceForAccessibility(
      t('tournament.match.goalAnnouncement', { teamName, homeName, awayName, homeScore, awayScore }),
    );
  }, [t, isFocused, status, homeName, awayName, homeScore, awayScore]);
}
