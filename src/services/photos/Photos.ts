export type PhotoProblem = 'denied' | 'unreadable' | 'notStored';

export type PhotoPick = { status: 'picked'; path: string } | { status: 'cancelled' | PhotoProblem };

/** Room photos in the app's storage. Paths are relative to the document directory. */
export interface Photos {
  /** Lets the user choose a photo, and stores a resized copy under a new path. */
  pick: () => Promise<PhotoPick>;
  uriOf: (path: string) => string;
  list: () => string[];
  remove: (path: string) => void;
}
