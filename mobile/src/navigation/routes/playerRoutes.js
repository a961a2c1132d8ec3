import { EditProfileScreen } from '../../features/player/screens/EditProfileScreen.js';
import { PlayerCardScreen } from '../../features/player/screens/PlayerCardScreen.js';

export const playerRoutes = [
  { name: 'EditProfile', component: EditProfileScreen, access: 'signedIn' },
  { name: 'PlayerCard', component: PlayerCardScreen, access: 'signedIn' },
];
