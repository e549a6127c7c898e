export interface PickedFile {
  name: string;
  /** Null if the file is larger than `maxByteCount`. It is then not read. */
  bytes: Uint8Array | null;
}

export interface FilePicker {
  /** Resolves with null if the user cancels. It leaves no copy of the file on the phone. */
  pickFile(maxByteCount: number): Promise<PickedFile | null>;
}
