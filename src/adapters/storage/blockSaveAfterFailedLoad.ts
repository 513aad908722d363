import type { DocumentRepository } from '../../ports/DocumentRepository';

/**
 * After a failed `load` the app runs on defaults, and a `save` would write them over the stored document.
 * The returned repository rejects `save` until `load` or `remove` succeeds.
 */
export function blockSaveAfterFailedLoad<Document>(
  repository: DocumentRepository<Document>,
): DocumentRepository<Document> {
  let hasLoadFailed = false;

  return {
    async load() {
      try {
        const document = await repository.load();
        hasLoadFailed = false;
        return document;
      } catch (error) {
        hasLoadFailed = true;
        throw error;
      }
    },

    async save(document) {
      if (hasLoadFailed) throw new Error('save() is blocked until load() or remove() succeeds.');
      await repository.save(document);
    },

    async remove() {
      await repository.remove();
      hasLoadFailed = false;
    },
  };
}
