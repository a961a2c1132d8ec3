/** Both the server's and the app's translations include these. */
export const enNotificationTexts = {
  notificationText: {
    undecidedTeam: 'To be decided',
    minute: '{{minute}}′',
    goalCount: '×{{goalCount}}',
    ownGoal: '{{name}} (own goal)',
    reminder: { title: 'Coming up: {{homeName}} v {{awayName}}', body: 'Kickoff: {{time}}' },
    rescheduled: { title: 'Fixture update: {{homeName}} v {{awayName}}', body: 'Kickoff: {{time}}' },
    delayed: { title: 'Delayed: {{homeName}} v {{awayName}}', body: 'New kickoff: {{time}}' },
    postponed: { title: 'Postponed: {{homeName}} v {{awayName}}', body: 'We’ll tell you when it has a new time.' },
    matchesRescheduled: {
      title_one: '{{count}} match has a new time',
      title_other: '{{count}} matches have new times',
      body: 'Check the fixtures for when and where.',
    },
    matchesPostponed: {
      title_one: '{{count}} match is postponed',
      title_other: '{{count}} matches are postponed',
      body: 'We’ll tell you when they have new times.',
    },
    goal: { title: 'Goal! {{homeName}} {{homeScore}}–{{awayScore}} {{awayName}}' },
    result: {
      title: 'Full time: {{homeName}} {{homeScore}}–{{awayScore}} {{awayName}}',
      shootoutTitle:
        'Full time: {{homeName}} {{homeScore}}–{{awayScore}} {{awayName}} ({{homeShootoutScore}}–{{awayShootoutScore}} pens)',
    },
    forfeit: { title: 'Forfeit: {{homeName}} {{homeScore}}–{{awayScore}} {{awayName}}' },
    noshow: { title: 'No-show: {{homeName}} {{homeScore}}–{{awayScore}} {{awayName}}' },
    withdrawal: { title: '{{teamName}} has withdrawn', body: 'Their remaining matches are forfeited.' },
    accessRequested: {
      title: 'Someone asked to join',
      namedTitle: '{{requesterName}} asked to join',
      body: 'Open the requests to answer.',
    },
    accessApproved: { title: 'You’re in', body: 'You can now follow the fixtures, results and standings.' },
    accessDenied: { title: 'Your request wasn’t approved', body: 'You can ask again after 24 hours.' },
    captaincyClaimed: { title: 'Someone wants to captain {{teamName}}', body: 'An organizer needs to confirm it.' },
    captaincyConfirmed: {
      title: 'You’re the captain of {{teamName}}',
      body: 'Invite your teammates from the team page.',
    },
    announcement: { title: 'Announcement' },
  },
};
