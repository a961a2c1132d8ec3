export * from './parseTeamList.js';
export * from './planTeamImport.js';
