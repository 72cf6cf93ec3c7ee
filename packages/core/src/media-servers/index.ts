export * from './item-name.ts';
export * from './matcher.ts';
export * from './routes.ts';
export * from './server-address.ts';
export * from './server-item.ts';
export * from './server-kind.ts';
export * from './server-link.ts';
