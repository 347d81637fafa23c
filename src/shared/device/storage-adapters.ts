/** A flat directory of text files that the system neither purges nor limits in size. */
export type TextFileStore = {
  listNames(): Promise<string[]>;
  /** Rejects when the file does not exist. */
  readText(name: string): Promise<string>;
  writeText(name: string, text: string): Promise<void>;
  deleteFile(name: string): Promise<void>;
};

export type StorageAdapters = {
  /** AsyncStorage on Android fails to read rows above 2 MB, so leg geometry is stored in files. */
  legFiles: TextFileStore;
};
