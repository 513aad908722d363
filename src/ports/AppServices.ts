import type { Camera } from './Camera';
import type { Connectivity } from './Connectivity';
import type { Haptics } from './Haptics';
import type { LinkOpener } from './LinkOpener';
import type { PhotoFiles } from './PhotoFiles';
import type { PhotoGallery } from './PhotoGallery';
import type { ReportSharing } from './ReportSharing';
import type { Repositories } from './Repositories';
import type { TextRecognizer } from './TextRecognizer';

/** Everything that an entry point hands to `<App>`. */
export interface AppServices {
  appVersion: string;
  createId(): string;
  repositories: Repositories;
  haptics: Haptics;
  connectivity: Connectivity;
  linkOpener: LinkOpener;
  reportSharing: ReportSharing;
  camera: Camera;
  photoGallery: PhotoGallery;
  photoFiles: PhotoFiles;
  textRecognizer: TextRecognizer;
}
