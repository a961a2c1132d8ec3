export { addPlayer } from './addPlayer.js';
export { addTeam } from './addTeam.js';
export { setTeamWithdrawal } from './setTeamWithdrawal.js';
