import type { StyleProp, ViewStyle } from 'react-native';
import type { Unsubscribe } from 'nanoevents';
import type { Accessory, CharacteristicType, Value } from '../../domain/accessory';
import type { Home, Room, Scene } from '../../domain/home';

export type Access = 'granted' | 'denied';

export type HomeFailure = 'denied' | 'noAnswer' | 'partial' | 'refused';

export class HomeError extends Error {
  readonly failure: HomeFailure;

  constructor(failure: HomeFailure, message: string = failure) {
    super(message);
    this.failure = failure;
  }
}

export function failureOf(error: unknown): HomeFailure {
  return error instanceof HomeError ? error.failure : 'refused';
}

/** HomeKit gives a camera no URL and no pixels, only a handle that `Services.CameraView` draws. */
export interface Snapshot {
  handle: string;
  takenAt: number;
}

interface CameraStream {
  /** Resolves to a handle once pictures flow. */
  started: Promise<string>;
  stop: () => void;
}

export interface CameraViewProps {
  handle: string;
  style?: StyleProp<ViewStyle>;
}

export interface HomeEvents {
  change: (accessoryId: string, type: CharacteristicType, value: Value | null) => void;
  reachability: (accessoryId: string, reachable: boolean) => void;
  structure: () => void;
  access: (access: Access) => void;
}

/** The app's only way to the home. Every call rejects with a `HomeError`. */
export interface HomeGateway {
  /** Shows the system prompt the first time. */
  requestAccess: () => Promise<Access>;
  listHomes: () => Promise<Home[]>;
  listRooms: (homeId: string) => Promise<Room[]>;
  /** Carries the values that HomeKit has cached, and waits for no device. */
  listAccessories: (homeId: string) => Promise<Accessory[]>;
  listScenes: (homeId: string) => Promise<Scene[]>;
  /** Asks the device itself. From then on, the value's changes reach `onChange`. */
  read: (accessoryId: string, type: CharacteristicType) => Promise<Value | null>;
  write: (accessoryId: string, type: CharacteristicType, value: Value) => Promise<void>;
  runScene: (id: string) => Promise<void>;
  cameraStream: (id: string, onEnd: () => void) => CameraStream;
  snapshot: (id: string) => Promise<Snapshot>;
  /** The app's own writes are not reported. */
  onChange: (listener: HomeEvents['change']) => Unsubscribe;
  onReachability: (listener: HomeEvents['reachability']) => Unsubscribe;
  onStructureChange: (listener: HomeEvents['structure']) => Unsubscribe;
  onAccessChange: (listener: HomeEvents['access']) => Unsubscribe;
}
