import { mergeDraftValues } from './wizardDraft.js';

const townPoint = { lat: 51.48, lng: -0.01 };
const movedPoint = { lat: 52, lng: 1 };

test('a venue left at the town point follows it', () => {
  const values = { ...townPoint, venues: [{ name: 'The Rec', ...townPoint }] };

  expect(mergeDraftValues(values, movedPoint).venues).toEqual([{ name: 'The Rec', ...movedPoint }]);
});

test('a venue with its own point stays when the town point moves', () => {
  const venues = [{ name: 'The Rec', lat: 51.5, lng: 0 }];

  expect(mergeDraftValues({ ...townPoint, venues }, movedPoint).venues).toEqual(venues);
});
