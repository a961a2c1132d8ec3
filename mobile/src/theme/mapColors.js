export const lightMapColors = {
  land: '#EEF0EB',
  town: '#E3E5E2',
  park: '#D8E9D0',
  water: '#B7D8F2',
  road: '#FFFFFF',
  label: '#5F6368',
};

export const darkMapColors = {
  land: '#15181D',
  town: '#1D2127',
  park: '#15251C',
  water: '#10283D',
  road: '#2C323B',
  label: '#A0AAB5',
};
