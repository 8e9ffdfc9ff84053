export type WriteFormat = 'bool' | 'int' | 'float';

export interface NativeHomeKitEvents {
  onValue: (event: { deviceId: string; id: string; value?: unknown }) => void;
  onReachability: (event: { id: string; reachable: boolean }) => void;
  onStructure: () => void;
  onAccess: (event: { authorized: boolean }) => void;
  onStreamEnd: (event: { id: string }) => void;
}

/**
 * The Swift module in `modules/roomfold-home`. Listings have the shapes in `nativeData.ts`, and a
 * rejection's `code` is the name of an `HMError` case.
 */
export interface NativeHomeKit {
  requestAccess: () => Promise<boolean>;
  listHomes: () => Promise<unknown>;
  listRooms: (homeId: string) => Promise<unknown>;
  listDevices: (homeId: string) => Promise<unknown>;
  listScenes: (homeId: string) => Promise<unknown>;
  observe: (characteristicId: string) => Promise<void>;
  read: (characteristicId: string) => Promise<unknown>;
  write: (characteristicId: string, value: number, format: WriteFormat) => Promise<void>;
  runScene: (sceneId: string) => Promise<void>;
  takeSnapshot: (deviceId: string) => Promise<unknown>;
  startStream: (deviceId: string) => Promise<string>;
  stopStream: (deviceId: string) => Promise<void>;
  addListener: <Name extends keyof NativeHomeKitEvents>(
    name: Name,
    listener: NativeHomeKitEvents[Name],
  ) => { remove: () => void };
}
