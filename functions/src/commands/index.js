import * as accountCommands from './accounts/index.js';
import * as discoveryCommands from './discovery/index.js';
import * as fixtureCommands from './fixtures/index.js';
import * as linkCommands from './links/index.js';
import * as matchCommands from './matches/index.js';
import * as memberCommands from './members/index.js';
import * as moderationCommands from './moderation/index.js';
import * as notificationCommands from './notifications/index.js';
import * as storyCommands from './stories/index.js';
import * as scheduleCommands from './schedule/index.js';
import * as teamCommands from './teams/index.js';
import * as tournamentCommands from './tournaments/index.js';
import * as venueCommands from './venues/index.js';

export const commandsByName = new Map(
  [
    accountCommands,
    discoveryCommands,
    fixtureCommands,
    linkCommands,
    matchCommands,
    memberCommands,
    moderationCommands,
    notificationCommands,
    storyCommands,
    scheduleCommands,
    teamCommands,
    tournamentCommands,
    venueCommands,
  ].flatMap(Object.entries),
);
