import { DomainError } from './DomainError.js';

export const LIMITS = {
  teams: 32,
  groups: 8,
  playOffTeams: 16,
  matches: 512,
  playersPerTeam: 60,
  venues: 32,
  eventsPerMatch: 300,
  editsPerMatch: 1000,
  members: 5000,
  activeLinks: 200,
  noteLength: 500,
  pastedTextBytes: 100_000,
  photosPerRequest: 60,
  photoBytes: 10_000_000,
  videoBytes: 100_000_000,
  videoSeconds: 30,
  tournamentsPerDay: 20,
  storiesPerDay: 50,
  profilePhotosPerDay: 20,
  reportsPerDay: 50,
  accessRequestsPerDay: 100,
  announcementsPerDay: 20,
};

export function requireWithinLimit(limitName, count, limit = LIMITS[limitName]) {
  if (count > limit) {
    throw new DomainError('limit-exceeded', `count=${count} exceeds ${limitName}=${limit}`, { limitName, limit });
  }
}
