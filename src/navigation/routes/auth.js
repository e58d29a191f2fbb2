import CompanySetupScreen from '../../screens/auth/CompanySetupScreen';
import SignInCodeScreen from '../../screens/auth/SignInCodeScreen';
import SignInScreen from '../../screens/auth/SignInScreen';

export const authRoutes = [
  { name: 'SignIn', component: SignInScreen },
  { name: 'SignInCode', component: SignInCodeScreen },
  { name: 'CompanySetup', component: CompanySetupScreen },
];
