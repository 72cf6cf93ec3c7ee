export { deleteAvatar } from './avatar-routes.ts';
export { createAccountFeature } from './feature.ts';
export { authenticateToken, createSession } from './sessions.ts';
