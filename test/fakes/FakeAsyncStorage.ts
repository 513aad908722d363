import { Buffer } from 'node:buffer';

import gradleProperties from '../../plugins/gradleProperties.json';
import type { KeyValueStorage } from '../../src/adapters/storage/KeyValueStorage';

const BYTES_PER_MB = 1024 * 1024;

/** The size of Android's CursorWindow. A larger value is written, but every read of it fails. */
export const MAX_READABLE_VALUE_BYTES = 2 * BYTES_PER_MB;

type Operation = keyof KeyValueStorage;

/** `'read'` stands for getItem and multiGet; `'write'` for setItem, removeItem and multiRemove. */
type OperationFilter = Operation | 'read' | 'write';

const OPERATION_KINDS: Record<Operation, OperationFilter> = {
  getAllKeys: 'getAllKeys',
  getItem: 'read',
  multiGet: 'read',
  setItem: 'write',
  removeItem: 'write',
  multiRemove: 'write',
};

interface StorageCall {
  operation: Operation;
  keys: readonly string[];
}

interface Fault {
  operation: OperationFilter;
  /** A string matches any key that contains it. */
  keyPattern: string | RegExp | undefined;
  isPersistent: boolean;
}

function matchesFault({ operation, keys }: StorageCall, fault: Fault): boolean {
  if (fault.operation !== operation && fault.operation !== OPERATION_KINDS[operation]) return false;
  const { keyPattern } = fault;
  if (keyPattern === undefined) return true;
  return keys.some((key) =>
    typeof keyPattern === 'string' ? key.includes(keyPattern) : keyPattern.test(key),
  );
}

/** In-memory AsyncStorage with Android's size limits, fault injection and a call log. */
export class FakeAsyncStorage implements KeyValueStorage {
  /** Every call in order, failed ones included. */
  readonly calls: StorageCall[] = [];
  /** A write fails when it would take `totalBytes` past this limit. */
  maxTotalBytes: number;
  /** UTF-8 bytes of all keys and values. SQLite's page overhead is not modeled. */
  totalBytes = 0;
  private readonly rows = new Map<string, { value: string; byteCount: number }>();
  private faults: Fault[] = [];

  constructor({
    entries = {},
    maxTotalBytes = Number(gradleProperties.AsyncStorage_db_size_in_MB) * BYTES_PER_MB,
  }: { entries?: Record<string, string>; maxTotalBytes?: number } = {}) {
    this.maxTotalBytes = maxTotalBytes;
    for (const [key, value] of Object.entries(entries)) this.writeRow(key, value);
  }

  /** Rejects the next matching call, which then changes nothing. */
  failNext(operation: OperationFilter, keyPattern?: string | RegExp): void {
    this.faults.push({ operation, keyPattern, isPersistent: false });
  }

  /** Rejects every matching call until `clearFaults`. */
  failAlways(operation: OperationFilter, keyPattern?: string | RegExp): void {
    this.faults.push({ operation, keyPattern, isPersistent: true });
  }

  clearFaults(): void {
    this.faults = [];
  }

  getCalls(operation: Operation): StorageCall[] {
    return this.calls.filter((call) => call.operation === operation);
  }

  clearCalls(): void {
    this.calls.length = 0;
  }

  /** The stored entries, in the form that the constructor's `entries` takes. */
  dump(): Record<string, string> {
    return Object.fromEntries([...this.rows].map(([key, { value }]) => [key, value]));
  }

  async getItem(key: string): Promise<string | null> {
    this.beginCall({ operation: 'getItem', keys: [key] });
    return this.readRow(key);
  }

  async multiGet(keys: readonly string[]): Promise<[string, string | null][]> {
    this.beginCall({ operation: 'multiGet', keys });
    return keys.map((key) => [key, this.readRow(key)]);
  }

  async getAllKeys(): Promise<string[]> {
    this.beginCall({ operation: 'getAllKeys', keys: [] });
    return [...this.rows.keys()];
  }

  async setItem(key: string, value: string): Promise<void> {
    this.beginCall({ operation: 'setItem', keys: [key] });
    this.writeRow(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.beginCall({ operation: 'removeItem', keys: [key] });
    this.deleteRow(key);
  }

  async multiRemove(keys: readonly string[]): Promise<void> {
    this.beginCall({ operation: 'multiRemove', keys });
    for (const key of keys) this.deleteRow(key);
  }

  /** Logs `call`, then throws if a fault matches it. */
  private beginCall(call: StorageCall): void {
    this.calls.push(call);
    const fault = this.faults.find((candidate) => matchesFault(call, candidate));
    if (!fault) return;
    if (!fault.isPersistent) this.faults.splice(this.faults.indexOf(fault), 1);
    throw new Error(`Injected fault in ${call.operation}(${call.keys.join(', ')})`);
  }

  private readRow(key: string): string | null {
    const row = this.rows.get(key);
    if (!row) return null;
    if (row.byteCount > MAX_READABLE_VALUE_BYTES) throw new Error('Row too big to fit into CursorWindow');
    return row.value;
  }

  private writeRow(key: string, value: string): void {
    const byteCount = Buffer.byteLength(key) + Buffer.byteLength(value);
    const totalBytes = this.totalBytes - (this.rows.get(key)?.byteCount ?? 0) + byteCount;
    if (totalBytes > this.maxTotalBytes) throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    this.rows.set(key, { value, byteCount });
    this.totalBytes = totalBytes;
  }

  private deleteRow(key: string): void {
    this.totalBytes -= this.rows.get(key)?.byteCount ?? 0;
    this.rows.delete(key);
  }
}
