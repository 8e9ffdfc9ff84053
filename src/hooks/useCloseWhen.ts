import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Leaves a screen whose subject has gone, so that it never sits there dead. */
export function useCloseWhen(isGone: boolean): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isGone && isFocused && navigation.canGoBack()) navigation.goBack();
  }, [isGone, isFocused, navigation]);
}
