export type PhotoSource = 'library' | 'camera';
export type PhotoRefusal = 'tooLarge' | 'unreadable' | 'cameraDenied';

export interface PhotoSelection {
  /** Upright JPEG files that last until `deletePhoto`. Empty when the user cancelled. */
  paths: string[];
  refusals: PhotoRefusal[];
}

/** Paths are relative to the document directory, whose address changes when iOS updates the app. */
export interface PhotoService {
  pickPhotos(options: {
    userId: string;
    source: PhotoSource;
    maxCount: number;
  }): Promise<PhotoSelection>;
  getPhotoUri(path: string): string;
  deletePhoto(path: string): void;
}
