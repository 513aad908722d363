import type { DocumentRepository } from '../../ports/DocumentRepository';
import { parseEnvelope, serializeEnvelope, type EntitySchema } from './envelope';
import type { KeyValueStorage } from './KeyValueStorage';

export function createDocumentRepository<Document>(
  storage: KeyValueStorage,
  key: string,
  schema: EntitySchema<Document>,
): DocumentRepository<Document> {
  return {
    async load() {
      const text = await storage.getItem(key);
      return text === null ? null : parseEnvelope(schema, text);
    },

    async save(document) {
      await storage.setItem(key, serializeEnvelope(schema, document));
    },

    async remove() {
      await storage.removeItem(key);
    },
  };
}
