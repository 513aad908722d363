export interface Connectivity {
  /** True when the host of `url` gives any HTTP response in time. Never rejects. */
  isOnline(url: string): Promise<boolean>;
}
