import { MembersScreen } from '../../features/member/screens/MembersScreen.js';
import { MergePlayerScreen } from '../../features/member/screens/MergePlayerScreen.js';
import { TransferOwnershipScreen } from '../../features/member/screens/TransferOwnershipScreen.js';

export const memberRoutes = [
  { name: 'Members', component: MembersScreen, access: 'organizer' },
  { name: 'MergePlayer', component: MergePlayerScreen, access: 'organizer' },
  { name: 'TransferOwnership', component: TransferOwnershipScreen, access: 'organizer' },
];
