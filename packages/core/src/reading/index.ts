export * from './progress-form.ts';
export * from './progress.ts';
