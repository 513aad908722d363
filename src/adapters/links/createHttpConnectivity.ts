import type { Connectivity } from '../../ports/Connectivity';

const DEFAULT_TIMEOUT_MS = 4000;

export function createHttpConnectivity(timeoutMs = DEFAULT_TIMEOUT_MS): Connectivity {
  return {
    async isOnline(url) {
      const controller = new AbortController();
      const timer = setTimeout(() => controller.abort(), timeoutMs);
      try {
        // Publishers answer HEAD with 403 or 405, so the status is irrelevant.
        // A redirect is an answer too. Following it would contact further hosts, and fail on one without HTTPS.
        await fetch(url, {
          method: 'HEAD',
          redirect: 'manual',
          credentials: 'omit',
          signal: controller.signal,
        });
        return true;
      } catch {
        return false;
      } finally {
        clearTimeout(timer);
      }
    },
  };
}
