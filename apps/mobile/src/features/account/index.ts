export { useUpdateProfile } from './profile-queries.ts';
export { useProfile } from './session/session-context.ts';
