export interface TextFile {
  fileName: string;
  mimeType: string;
  text: string;
}

export interface ShareService {
  /** Opens the system's share sheet for a file with the given content. */
  shareTextFile(file: TextFile): Promise<void>;
}
