export { EditProfileScreen } from './profile-form/EditProfileScreen.tsx';
export { ProfileSetupScreen } from './profile-form/ProfileSetupScreen.tsx';
export { useUpdateProfile } from './profile-queries.ts';
export { MemberGuard } from './session/MemberGuard.tsx';
export { PendingLinkOpener } from './session/PendingLinkOpener.tsx';
export { useProfile } from './session/session-context.ts';
export { SetupGuard } from './session/SetupGuard.tsx';
export { SignedOutGuard } from './session/SignedOutGuard.tsx';
export { CreditsScreen } from './settings/CreditsScreen.tsx';
export { SettingsScreen } from './settings/SettingsScreen.tsx';
export { SignOutRow } from './settings/SignOutRow.tsx';
export {
  createBackendAuthProvider,
  type SignInFormProps,
} from './sign-in/backend-auth-provider.ts';
export { EmailSignInSheet } from './sign-in/EmailSignInSheet.tsx';
export { getSignInErrorMessage } from './sign-in/sign-in-client.ts';
export { WelcomeScreen } from './sign-in/WelcomeScreen.tsx';
