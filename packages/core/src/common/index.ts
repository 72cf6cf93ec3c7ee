export * from './backoff.ts';
export * from './dates.ts';
export * from './errors.ts';
export * from './health-route.ts';
export * from './integer-text.ts';
export * from './region.ts';
export * from './route.ts';
export * from './text.ts';
