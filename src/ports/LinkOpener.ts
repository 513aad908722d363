export interface LinkOpener {
  /** Opens `url` in the system browser. */
  open(url: string): Promise<void>;
}
