import { itNotificationTexts } from '@cupside/domain';
import { mergeResources } from '../mergeResources.js';
import auth from './auth.json';
import common from './common.json';
import competition from './competition.json';
import discover from './discover.json';
import football from './football.json';
import link from './link.json';
import match from './match.json';
import member from './member.json';
import moderation from './moderation.json';
import notification from './notification.json';
import organizer from './organizer.json';
import player from './player.json';
import schedule from './schedule.json';
import settings from './settings.json';
import share from './share.json';
import story from './story.json';
import sync from './sync.json';
import team from './team.json';
import teamImport from './teamImport.json';
import tournament from './tournament.json';

export const it = mergeResources([
  auth,
  common,
  competition,
  discover,
  football,
  link,
  match,
  member,
  moderation,
  notification,
  itNotificationTexts,
  organizer,
  player,
  schedule,
  settings,
  share,
  story,
  sync,
  team,
  teamImport,
  tournament,
]);
