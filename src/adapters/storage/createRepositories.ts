import type { Repositories } from '../../ports/Repositories';
import { blockSaveAfterFailedLoad } from './blockSaveAfterFailedLoad';
import { createDocumentRepository } from './createDocumentRepository';
import { createInterpretationRepository } from './createInterpretationRepository';
import type { KeyValueStorage } from './KeyValueStorage';
import { draftSchema } from './schemas/draftSchema';
import { preferencesSchema, protocolSchema } from './schemas/settingsSchemas';
import { DRAFT_KEY, PREFERENCES_KEY, PROTOCOL_KEY } from './storageKeys';

export function createRepositories(storage: KeyValueStorage): Repositories {
  return {
    interpretations: createInterpretationRepository(storage),
    preferences: blockSaveAfterFailedLoad(
      createDocumentRepository(storage, PREFERENCES_KEY, preferencesSchema),
    ),
    protocol: blockSaveAfterFailedLoad(createDocumentRepository(storage, PROTOCOL_KEY, protocolSchema)),
    // Newly typed values supersede an unreadable draft, so its save is never blocked.
    draft: createDocumentRepository(storage, DRAFT_KEY, draftSchema),
  };
}
