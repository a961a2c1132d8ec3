/** The players that an edit refers to. */
export function listEditPlayerIds(edit) {
  return (edit.playerIds ?? [edit.event?.playerId]).filter(Boolean);
}
