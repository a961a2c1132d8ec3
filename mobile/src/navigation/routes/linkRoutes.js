import { InviteScreen } from '../../features/link/screens/InviteScreen.js';
import { LinksScreen } from '../../features/link/screens/LinksScreen.js';
import { PasteLinkScreen } from '../../features/link/screens/PasteLinkScreen.js';
import { RedeemLinkScreen } from '../../features/link/screens/RedeemLinkScreen.js';

export const linkRoutes = [
  { name: 'PasteLink', component: PasteLinkScreen, access: 'anyone' },
  { name: 'RedeemLink', component: RedeemLinkScreen, access: 'signedIn' },
  { name: 'Links', component: LinksScreen, access: 'organizer' },
  // A captain opens these two with their own `teamId`; the server refuses any other.
  { name: 'TeamLinks', component: LinksScreen, access: 'member' },
  { name: 'Invite', component: InviteScreen, access: 'member' },
];
