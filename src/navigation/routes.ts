import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type Routes = {
  Onboarding: undefined;
  Discovery: undefined;
  Rooms: undefined;
  Favorites: undefined;
  Search: undefined;
  Active: undefined;
  Security: undefined;
  Cameras: undefined;
  Camera: { accessoryId: string };
  Light: { accessoryId: string };
  RoomSettings: { roomId: string };
  Settings: undefined;
  RoomOrder: undefined;
  WidgetGuide: undefined;
  /** Where a purchase leads. */
  Upgrade: { roomId: string; accessoryId?: string } | undefined;
};

export type Navigation = NativeStackNavigationProp<Routes>;
export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
