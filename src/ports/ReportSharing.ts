import type { ComponentRef, RefObject } from 'react';
import type { View } from 'react-native';

export interface SharedImage {
  /** The view to capture, laid out at the size of the image. */
  viewRef: RefObject<ComponentRef<typeof View> | null>;
  /** Without an extension. It leaves the device, so it never holds the case label. */
  fileName: string;
  dialogTitle: string;
}

/** The system share sheet. It reports no cancellation, so a resolved promise does not mean "sent". */
export interface ReportSharing {
  shareImage(image: SharedImage): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Deletes the temporary images that no receiving app can still be reading. */
  deleteExpiredImages(): Promise<void>;
}
