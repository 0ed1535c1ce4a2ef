export interface UploadFile {
  /** On a phone, relative to the document directory, which iOS moves on an app update. */
  uri: string;
  name: string;
  type: string;
}

export interface NetworkService {
  isCellular(): Promise<boolean>;
  /** Calls `listener` when the device's connection changes or the app comes to the foreground. */
  onChange(listener: () => void): () => void;
  openWebSocket(url: string): WebSocket;
  /** Returns the value that FormData needs to upload `file`. */
  createFilePart(file: UploadFile): Promise<Blob>;
}
