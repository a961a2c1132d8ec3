import { getDateFromToday } from '../../dev/seed/tournaments.js';
import { pickDateTime } from './pickDateTime.js';

export async function addVenue(phone, name) {
  await phone.tapButton('Add venue');
  await phone.getField('Venue name').fill(name);
  await phone.tapButton('Save venue');
}

/** Answers every step of the open wizard, up to its review. `onStepFilled(stepName)` runs before each Next. */
export async function fillWizard(phone, { name, format = 'League', maxTeams = 8, onStepFilled }) {
  const chooseOption = (optionName) => phone.page.getByRole('radio', { name: optionName, exact: true }).click();
  const fillersByStepName = {
    name: () => phone.getField('Tournament name').fill(name),
    async town() {
      await phone.getField('Town').fill('Welbury');
      await phone.page.context().grantPermissions(['geolocation', 'local-network-access']);
      await phone.tapButton('Use my location');
      await phone.page.getByLabel('Chosen point').waitFor();
    },
    async dates() {
      await pickDateTime(phone, 'Start date', getDateFromToday(0));
      await pickDateTime(phone, 'End date', getDateFromToday(28));
    },
    format: () => chooseOption(format),
    'max-teams': () => chooseOption(String(maxTeams)),
    'match-minutes': () => chooseOption('40'),
    venues: () => addVenue(phone, 'Mill Meadow'),
  };
  for (const [stepName, fillStep] of Object.entries(fillersByStepName)) {
    await fillStep();
    await onStepFilled?.(stepName);
    await phone.tapButton('Next');
  }
}
