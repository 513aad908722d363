import type { EntryForm } from '../domain/entities/entryForm';
import type { LocalProtocol, Preferences } from '../domain/entities/settings';
import type { DocumentRepository } from './DocumentRepository';
import type { InterpretationRepository } from './InterpretationRepository';

export interface Repositories {
  interpretations: InterpretationRepository;
  preferences: DocumentRepository<Preferences>;
  protocol: DocumentRepository<LocalProtocol>;
  draft: DocumentRepository<EntryForm>;
}
