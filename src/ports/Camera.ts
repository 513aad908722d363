import type { ComponentType, Ref } from 'react';

export interface CameraHandle {
  /** Resolves to the URI of a temporary file. The preview must stay mounted until then. */
  takePhoto(): Promise<string>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  isTorchOn: boolean;
  /** `takePhoto` may be called from then on. */
  onReady: () => void;
  onError: () => void;
}

export interface Camera {
  /** Never shows a system prompt. */
  hasPermission(): Promise<boolean>;
  /** Resolves to false without a prompt when the system no longer lets the app ask. */
  requestPermission(): Promise<boolean>;
  openPermissionSettings(): Promise<void>;
  /** Fills its parent, and holds the back camera for as long as it is mounted. */
  Preview: ComponentType<CameraPreviewProps>;
}
