/** A temporary image file, with its size in pixels. */
export interface Photo {
  uri: string;
  width: number;
  height: number;
}

/** The app's temporary copies of photos. A photo may show a patient's name. */
export interface PhotoFiles {
  /** Writes a new file of bounded size, with the orientation applied to its pixels. */
  saveUprightCopy(sourceUri: string): Promise<Photo>;
  deletePhoto(uri: string): Promise<void>;
  /** Deletes the copies that an interrupted scan left behind. */
  deleteAllPhotos(): Promise<void>;
}
