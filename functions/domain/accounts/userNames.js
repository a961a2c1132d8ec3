/** The name that other members see. An unnamed guest is identified by the start of the player ID. */
export function getDisplayName({ firstName, lastName, playerId }) {
  const fullName = [firstName, lastName].filter(Boolean).join(' ');
  return fullName || `Guest ${playerId.slice(0, 4).toUpperCase()}`;
}

/** The name that non-members see: "Maria K.". */
export function getPublicName({ firstName, lastName }) {
  const [lastInitial] = lastName;
  return `${firstName} ${lastInitial}.`;
}
