export { deleteAvatar } from './avatar-routes.ts';
export { createAccountFeature } from './feature.ts';
export { findProfile } from './profiles.ts';
export { createSession, createTokenAuthenticator } from './sessions.ts';
