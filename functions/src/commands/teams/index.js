export { addPlayer } from './addPlayer.js';
export { addTeam } from './addTeam.js';
export { deleteTeam } from './deleteTeam.js';
export { removePlayer } from './removePlayer.js';
export { renameTeam } from './renameTeam.js';
export { setTeamWithdrawal } from './setTeamWithdrawal.js';
export { transferPlayer } from './transferPlayer.js';
export { updatePlayer } from './updatePlayer.js';
