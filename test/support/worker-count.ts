import { availableParallelism } from 'node:os';

/** Each worker has its own pools, and PostgreSQL allows 100 connections by default. */
export const TEST_WORKER_COUNT = Math.min(availableParallelism(), 4);
