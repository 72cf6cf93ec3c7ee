import {
  createExportRoute,
  createImportRoute,
  getImportRoute,
  getReviewQueueRoute,
  getWatchedStateRoute,
  listImportsRoute,
  reviewImportItemRoute,
  setWatchedStateRoute,
  startImportRoute,
  undoImportRoute,
  uploadImportItemsRoute,
  uploadWatchedItemsRoute,
  type ExportDocument,
} from '@tracker/core/transfer';
import type { Router } from '../../platform/http/router.ts';
import type { Feature, Platform } from '../../platform/platform.ts';
import type { Catalogue } from '../catalogue/index.ts';
import { createExportJson } from './export.ts';
import { createBatchHandler } from './job/batch.ts';
import { createRecoveryHandler } from './job/scheduling.ts';
import { getImportReport, listImports } from './reports.ts';
import { getReviewQueue, reviewItem } from './review.ts';
import { undoImport } from './undo.ts';
import { createImport, startImport, uploadItems } from './upload.ts';
import { addWatchedItems, getWatchedState, setWatchedState } from './watched-state.ts';

function registerImportRoutes(router: Router, platform: Platform): void {
  const { db } = platform;
  router.addRoute(createImportRoute, async ({ member, body }) => ({
    id: await createImport(platform, member, body),
  }));
  router.addRoute(uploadImportItemsRoute, async ({ member, params, body }) => {
    await uploadItems(platform, member.id, params.id, body);
    return {};
  });
  router.addRoute(startImportRoute, async ({ member, params, body }) => {
    await startImport(platform, member.id, params.id, body.item_count);
    return {};
  });
  router.addRoute(listImportsRoute, async ({ member }) => ({
    imports: await listImports(db, member.id),
  }));
  router.addRoute(getImportRoute, ({ member, params }) =>
    getImportReport(db, member.id, params.id),
  );
  router.addRoute(undoImportRoute, async ({ member, params }) => {
    await undoImport(platform, member.id, params.id);
    return {};
  });
  router.addRoute(getReviewQueueRoute, ({ member, params }) =>
    getReviewQueue(db, member.id, params.id),
  );
  router.addRoute(reviewImportItemRoute, async ({ member, params, body }) => {
    await reviewItem(platform, member.id, params, body);
    return {};
  });
}

function registerWatchedStateRoutes(router: Router, platform: Platform): void {
  router.addRoute(getWatchedStateRoute, ({ member, params }) =>
    getWatchedState(platform, member, params.id),
  );
  router.addRoute(setWatchedStateRoute, async ({ member, params, body }) => {
    await setWatchedState(platform, member, params.id, body);
    return {};
  });
  router.addRoute(uploadWatchedItemsRoute, async ({ member, params, body }) => {
    await addWatchedItems(platform, member.id, params.id, body.items);
    return {};
  });
}

export function createTransferFeature(platform: Platform, catalogue: Catalogue): Feature {
  return {
    registerRoutes(router) {
      registerImportRoutes(router, platform);
      registerWatchedStateRoutes(router, platform);
      router.addRoute(createExportRoute, async ({ member, reply }) => {
        const json = await createExportJson(platform, member.id);
        reply.type('application/json');
        // Fastify sends a string without serializing it again.
        return json as unknown as ExportDocument;
      });
    },
    jobHandlers: [createBatchHandler(platform, catalogue), createRecoveryHandler(platform)],
  };
}
