import type { Connectivity } from './Connectivity';
import type { Haptics } from './Haptics';
import type { LinkOpener } from './LinkOpener';
import type { ReportSharing } from './ReportSharing';
import type { Repositories } from './Repositories';

/** Everything that an entry point hands to `<App>`. */
export interface AppServices {
  appVersion: string;
  createId(): string;
  repositories: Repositories;
  haptics: Haptics;
  connectivity: Connectivity;
  linkOpener: LinkOpener;
  reportSharing: ReportSharing;
}
