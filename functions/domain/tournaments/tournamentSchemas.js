import { LIMITS } from '../limits.js';
import {
  buildMessage,
  createEnumSchema,
  createIntegerSchema,
  createTextSchema,
  dateSchema,
  latitudeSchema,
  longitudeSchema,
  makeNullable,
} from '../schemas/index.js';

export const tournamentFields = {
  name: createTextSchema(60).required().min(3),
  town: createTextSchema(60).required(),
  lat: latitudeSchema,
  lng: longitudeSchema,
  startDate: dateSchema,
  endDate: dateSchema.test(
    'not-before-start',
    buildMessage('end-before-start'),
    (endDate, { parent }) => !(endDate < parent.startDate),
  ),
  format: createEnumSchema(['league', 'knockout']),
  maxTeams: createIntegerSchema(2, LIMITS.teams).required(),
  matchMinutes: createIntegerSchema(20, 120).required(),
};

export const venueFields = { name: createTextSchema(60).required(), lat: latitudeSchema, lng: longitudeSchema };

export const teamFields = { name: createTextSchema(60).required() };

export const playerFields = {
  name: createTextSchema(81).required(),
  shirtNumber: makeNullable(createIntegerSchema(0, 99)),
};
