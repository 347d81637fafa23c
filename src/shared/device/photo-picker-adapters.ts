export type PickedPhoto = {
  uri: string;
  /** The value that the platform's FormData uploads as a file. */
  file: Blob;
};

export type PhotoPickerAdapters = {
  /** Opens the system photo picker. Resolves to an empty list when it is cancelled. */
  pickPhotos: (maxCount: number) => Promise<PickedPhoto[]>;
};
