export const TEST_LOGINS = [
  { key: 'organizer', email: 'organizer@example.com', firstName: 'Martin', lastName: 'Hale', description: 'Organizer' },
  { key: 'captain', email: 'captain@example.com', firstName: 'Daniel', lastName: 'Okafor', description: 'Captain' },
  {
    key: 'player',
    email: 'player@example.com',
    firstName: 'Maya',
    lastName: 'Lindqvist',
    description: 'Player, with a waiting request',
  },
  {
    key: 'moderator',
    email: 'moderator@example.com',
    firstName: 'Ines',
    lastName: 'Duarte',
    description: 'Moderator, and member of the league',
  },
];
