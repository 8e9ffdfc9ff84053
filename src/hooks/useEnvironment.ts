import { useIsFocused } from '@react-navigation/native';
import { useStore } from 'zustand';
import type { TemperatureUnit } from '../domain/temperature';
import { isConnected, isWatching } from '../store/environment';
import { useStores } from './useApp';

export function useIsConnected(): boolean {
  return useStore(useStores().environment, isConnected);
}

export function useTemperatureUnit(): TemperatureUnit {
  return useStore(useStores().environment, ({ unit }) => unit);
}

/** Whether this screen is in front of the user, with the home in reach. */
export function useIsInView(): boolean {
  const isFocused = useIsFocused();
  return useStore(useStores().environment, isWatching) && isFocused;
}
