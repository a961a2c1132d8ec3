import { buildLink } from '@cupside/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { parse } from 'csv-parse/sync';
import QRCode from 'react-native-qrcode-svg';
import { buildTournamentDocuments, TOURNAMENT_ID, TOURNAMENT_PATH } from '../../../test/factories.js';
import { pullToRefresh, renderApp } from '../../../test/renderApp.js';
import { pressButton } from '../../../test/screenSteps.js';

const GOAL = { id: 'goal-1', matchId: 'r1m1', type: 'goal', teamId: 'team-1', playerId: 'player-1', minute: 12 };

function openScreen(name, params) {
  const documents = buildTournamentDocuments({
    matchChanges: { r1m1: { status: 'finished', homeScore: 1, kickoff: Date.UTC(2027, 3, 4, 10) } },
    events: { r1m1: [GOAL] },
  });
  return renderApp({ documents, route: [name, { tournamentId: TOURNAMENT_ID, ...params }] });
}

async function readSharedFile({ exportFiles, shareSheet }) {
  await waitFor(() => expect(shareSheet.shareFile).toHaveBeenCalled());
  return exportFiles.writeText.mock.calls[0][0];
}

test.each([
  ['Fixtures spreadsheet', { Home: 'Foundry Athletic', Away: 'Harbour Lions', 'Home goals': '1', Status: 'FT' }],
  ['Table spreadsheet', { Position: '1', Team: 'Foundry Athletic', Points: '3' }],
  ['Scorers spreadsheet', { Player: 'Tom Reyes', Team: 'Foundry Athletic', Goals: '1' }],
])('"%s" shares a CSV file of the results', async (title, expectedRow) => {
  const adapters = await openScreen('Share');

  await pressButton(new RegExp(title));

  const [firstRow] = parse((await readSharedFile(adapters)).text, { bom: true, columns: true });
  expect(firstRow).toMatchObject(expectedRow);
});

test('a calendar file is named after the chosen team', async () => {
  const adapters = await openScreen('Share');

  await pressButton(/Add to calendar/);
  await pressButton(/Harbour Lions/);

  expect(await readSharedFile(adapters)).toMatchObject({ fileName: 'Harbour-Lions.ics', mimeType: 'text/calendar' });
});

test('a follower is not offered the join poster', async () => {
  await openScreen('Share');

  await screen.findByText('Fixtures and results');

  expect(screen.queryByText('Join poster')).toBeNull();
});

test('the QR code of the join poster holds the current access link', async () => {
  const linkFields = { id: 'link-1', token: 'abc123', kind: 'access', teamId: null, validityDays: 7, now: Date.now() };
  await renderApp({
    documents: {
      ...buildTournamentDocuments({ role: 'organizer' }),
      [`${TOURNAMENT_PATH}/links/link-1`]: buildLink({ ...linkFields, tournamentId: TOURNAMENT_ID }),
    },
    route: ['JoinPoster', { tournamentId: TOURNAMENT_ID }],
  });

  await screen.findByRole('button', { name: 'Share image' });

  expect(screen.UNSAFE_getByType(QRCode).props.value).toBe('https://cupside.example/join#abc123');
});

test('a shared player card is named after the player', async () => {
  const totals = { appearanceCount: 3, goalCount: 2, yellowCardCount: 1, redCardCount: 0 };
  const { shareSheet } = await renderApp({
    commands: { getPlayerCard: () => ({ accountType: 'registered', name: 'Tom Reyes', totals, tournaments: [] }) },
    route: ['SharePlayerCard', { playerId: 'player-1' }],
  });

  await pressButton('Share image');

  await waitFor(() =>
    expect(shareSheet.shareFile).toHaveBeenCalledWith(expect.objectContaining({ fileName: 'Tom-Reyes.png' })),
  );
});

test('the previewed result goes to the share sheet as an image', async () => {
  const { shareSheet } = await openScreen('ShareMatch', { matchId: 'r1m1' });

  await pressButton('Share image');

  await waitFor(() =>
    expect(shareSheet.shareFile).toHaveBeenCalledWith(expect.objectContaining({ mimeType: 'image/png' })),
  );
});

test('a failed capture is reported', async () => {
  const { exportFiles } = await openScreen('ShareImage', { kind: 'table' });
  exportFiles.captureImage.mockRejectedValue(new Error('the disk is full'));

  await pressButton('Share image');

  expect(await screen.findByText(/couldn’t prepare the file/)).toBeOnTheScreen();
});

test('pulling down reloads the preview', async () => {
  const { api } = await openScreen('ShareImage', { kind: 'fixtures' });
  await screen.findByText('Ashcombe Sunday League');
  api.setDocuments(
    { [TOURNAMENT_PATH]: { ...api.getDocument(TOURNAMENT_PATH), name: 'Welbury Cup' } },
    { isSilent: true },
  );

  await pullToRefresh();

  expect(await screen.findByText('Welbury Cup')).toBeOnTheScreen();
});
