import { BlockedUsersScreen } from '../../features/moderation/screens/BlockedUsersScreen.js';
import { CommunityRulesScreen } from '../../features/moderation/screens/CommunityRulesScreen.js';
import { PrivacyNoticeScreen } from '../../features/moderation/screens/PrivacyNoticeScreen.js';
import { ReportScreen } from '../../features/moderation/screens/ReportScreen.js';

export const moderationRoutes = [
  { name: 'Report', component: ReportScreen, access: 'signedIn', options: { animation: 'slide_from_bottom' } },
  { name: 'BlockedUsers', component: BlockedUsersScreen, access: 'signedIn' },
  { name: 'CommunityRules', component: CommunityRulesScreen, access: 'anyone' },
  { name: 'PrivacyNotice', component: PrivacyNoticeScreen, access: 'anyone' },
];
