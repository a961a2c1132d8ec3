import { CodeScreen } from '../../features/auth/screens/CodeScreen.js';
import { SignInScreen } from '../../features/auth/screens/SignInScreen.js';
import { WelcomeScreen } from '../../features/auth/screens/WelcomeScreen.js';

export const authRoutes = [
  { name: 'Welcome', component: WelcomeScreen, access: 'signedOut' },
  { name: 'SignIn', component: SignInScreen, access: 'unregistered' },
  { name: 'Code', component: CodeScreen, access: 'unregistered' },
];
