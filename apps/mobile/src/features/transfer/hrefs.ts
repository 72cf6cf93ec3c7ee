export const IMPORT_HREF = '/settings/import';

export function getImportHref(importId: number): string {
  return `${IMPORT_HREF}/${importId}`;
}

export function getReviewHref(importId: number): string {
  return `${getImportHref(importId)}/review`;
}
