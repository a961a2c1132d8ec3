const joinParts = (parts, separator) => parts.filter(Boolean).join(separator);
const createSectionTranslator = (translate) => (key, values) => translate(`notificationText.${key}`, values);

function formatScorer({ name, isOwnGoal, minutes }, t) {
  const hasAllMinutes = minutes.every((minute) => minute !== null);
  const minutesText = hasAllMinutes
    ? minutes.map((minute) => t('minute', { minute })).join(' ')
    : minutes.length > 1 && t('goalCount', { goalCount: minutes.length });
  return joinParts([isOwnGoal ? t('ownGoal', { name }) : name, minutesText], ' ');
}

function formatScorers(scorers, t) {
  const formatSide = (side) =>
    scorers
      .filter((scorer) => scorer.side === side)
      .map((scorer) => formatScorer(scorer, t))
      .join(', ');
  return joinParts(['home', 'away'].map(formatSide), ' · ');
}

function getTitleKey({ type, match }, details) {
  if (type === 'result' && match.status !== 'finished') return `${match.status}.title`;
  if (type === 'result' && match.homeShootoutScore !== null) return 'result.shootoutTitle';
  if (type === 'accessRequested' && details.requesterName) return 'accessRequested.namedTitle';
  return `${type}.title`;
}

function formatBody({ type, match }, { scorers = [], announcementText }, values, t) {
  if (type === 'goal' || type === 'result') return formatScorers(scorers, t);
  if (type === 'announcement') return announcementText ?? '';
  return joinParts([t(`${type}.body`, values), match?.status === 'scheduled' && match.venueName], ' · ');
}

/**
 * The `{ title, body }` of a push and of an inbox row; `body` can be empty. `details` holds what an inbox document
 * must not store: `{ scorers, requesterName, announcementText }`, each optional.
 */
export function describeNotification(notification, details, { translate, formatKickoff }) {
  const t = createSectionTranslator(translate);
  const { match, matchCount, teamName } = notification;
  const values = {
    ...match,
    homeName: match?.homeName ?? t('undecidedTeam'),
    awayName: match?.awayName ?? t('undecidedTeam'),
    time: match?.effectiveKickoff && formatKickoff(match.effectiveKickoff),
    count: matchCount,
    teamName,
    requesterName: details.requesterName,
  };
  return { title: t(getTitleKey(notification, details), values), body: formatBody(notification, details, values, t) };
}
