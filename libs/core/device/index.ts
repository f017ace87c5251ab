/** Persistent string storage. Each call is atomic; a sequence of calls is not. */
export interface KeyValueStorage {
  listKeys: () => Promise<readonly string[]>;
  getItems: (
    keys: readonly string[],
  ) => Promise<ReadonlyMap<string, string | null>>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

/** Storage and request limits are in UTF-8 bytes. */
export function countUtf8Bytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

/** Reads the bundled output of the content build. */
export interface ContentReader {
  /** `path` is relative to the build's `data` directory. Rejects if the file is missing. */
  readText: (path: string) => Promise<string>;
}

/** A file in the content build's `data` directory. */
export interface ContentFile<Data> {
  path: string;
  /** Throws if `text` is damaged. */
  parse: (text: string) => Data;
}

export function defineJsonFile<Data>(
  path: string,
  schema: { parse: (value: unknown) => Data },
): ContentFile<Data> {
  return { path, parse: text => schema.parse(JSON.parse(text)) };
}

export type Unsubscribe = () => void;
