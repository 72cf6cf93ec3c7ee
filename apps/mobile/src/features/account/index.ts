export { useUpdateProfile } from './profile-queries.ts';
export { MemberGuard } from './session/MemberGuard.tsx';
export { useProfile } from './session/session-context.ts';
export { SetupGuard } from './session/SetupGuard.tsx';
export { SignedOutGuard } from './session/SignedOutGuard.tsx';
export {
  createBackendAuthProvider,
  type SignInFormProps,
} from './sign-in/backend-auth-provider.ts';
export { ProfileSetupScreen } from './profile-form/ProfileSetupScreen.tsx';
export { EmailSignInSheet } from './sign-in/EmailSignInSheet.tsx';
export { WelcomeScreen } from './sign-in/WelcomeScreen.tsx';
export { getSignInErrorMessage } from './sign-in/sign-in-client.ts';
