import type { Interpretation } from '../domain/entities/interpretation';

export interface RecordBatch {
  records: Interpretation[];
  /** Records that are corrupt, in a newer format, or whose read failed. They stay in storage. */
  unreadableCount: number;
}

/** Saved tests. Every method rejects when storage fails, unless it says otherwise. */
export interface InterpretationRepository {
  /** Creates or replaces the record with this `id` and `createdAt`, in one write. */
  save(record: Interpretation): Promise<void>;
  /** One opaque key a record, newest first. Reads no record. */
  listKeys(): Promise<string[]>;
  /** In the order of `keys`. A record that cannot be read is counted and hides no other. */
  readBatch(keys: string[]): Promise<RecordBatch>;
  /** The readable records among `ids`, oldest first. */
  findByIds(ids: string[]): Promise<Interpretation[]>;
  remove(record: Interpretation): Promise<void>;
  /** Removes every record, unreadable ones included, and nothing else. */
  removeAll(): Promise<void>;
}
