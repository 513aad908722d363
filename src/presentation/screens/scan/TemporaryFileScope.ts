import type { PhotoFiles } from '../../../ports/PhotoFiles';

/** Owns the files of one scan attempt. Native work cannot be aborted, so a file may arrive after `close`. */
export class TemporaryFileScope {
  isClosed = false;
  private readonly uris = new Set<string>();

  constructor(private readonly photoFiles: PhotoFiles) {}

  /** Deletes the file at once when the scope is already closed. */
  add(uri: string): void {
    this.uris.add(uri);
    if (this.isClosed) this.delete(uri);
  }

  delete(uri: string): void {
    // The next launch deletes a file whose deletion failed.
    if (this.uris.delete(uri)) void Promise.allSettled([this.photoFiles.deletePhoto(uri)]);
  }

  close(): void {
    this.isClosed = true;
    this.uris.forEach((uri) => this.delete(uri));
  }
}
