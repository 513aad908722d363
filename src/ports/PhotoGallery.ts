export interface PhotoGallery {
  /** Resolves to the URI of a temporary copy, never of the original, or to `null` when the user cancels. */
  pickPhoto(): Promise<string | null>;
}
