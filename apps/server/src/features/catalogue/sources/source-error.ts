/** A source gave no usable reply. The message holds no credential or search term, so it can be logged. */
export class SourceError extends Error {
  override name = 'SourceError';
}
