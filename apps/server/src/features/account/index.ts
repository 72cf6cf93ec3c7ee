export { authenticateToken, createSession } from './sessions.ts';
