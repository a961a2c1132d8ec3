import { hasBothTeams } from '@cupside/domain';
import { AppearancesSheet } from './AppearancesSheet.js';
import { ClockSheet } from './ClockSheet.js';
import { CorrectionSheet } from './CorrectionSheet.js';
import { DelaySheet } from './DelaySheet.js';
import { FinalScoreSheet } from './FinalScoreSheet.js';
import { FinishSheet } from './FinishSheet.js';
import { ForfeitSheet } from './ForfeitSheet.js';
import { IncidentSheet } from './IncidentSheet.js';
import { MenuSheet } from './MenuSheet.js';
import { NewPlayerSheet } from './NewPlayerSheet.js';
import { PlayerPickerSheet } from './PlayerPickerSheet.js';
import { ScheduleSheet } from './ScheduleSheet.js';
import { SecondYellowSheet } from './SecondYellowSheet.js';
import { ShootoutSheet } from './ShootoutSheet.js';

const TEAM_INDEPENDENT_SHEETS = {
  correction: CorrectionSheet,
  delay: DelaySheet,
  incident: IncidentSheet,
  menu: MenuSheet,
  schedule: ScheduleSheet,
};

const ALL_SHEETS = {
  ...TEAM_INDEPENDENT_SHEETS,
  appearances: AppearancesSheet,
  clock: ClockSheet,
  finalScore: FinalScoreSheet,
  finish: FinishSheet,
  forfeit: ForfeitSheet,
  newPlayer: NewPlayerSheet,
  playerPicker: PlayerPickerSheet,
  secondYellow: SecondYellowSheet,
  shootout: ShootoutSheet,
};

export function ActiveSheet({ matchData, editor, actions }) {
  // Another phone's correction can make a team undecided while a sheet is open.
  const sheetsByName = hasBothTeams(matchData.match) ? ALL_SHEETS : TEAM_INDEPENDENT_SHEETS;
  const SheetComponent = sheetsByName[editor.sheet?.name];
  if (!SheetComponent) return null;
  return <SheetComponent matchData={matchData} editor={editor} actions={actions} {...editor.sheet.params} />;
}
