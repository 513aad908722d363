/** One stored value, such as the preferences. Every method rejects when storage fails. */
export interface DocumentRepository<Document> {
  /** Resolves to `null` when nothing is stored; rejects when the value is corrupt or in a newer format. */
  load(): Promise<Document | null>;
  save(document: Document): Promise<void>;
  remove(): Promise<void>;
}
