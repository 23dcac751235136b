import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/**
 * Handles Android's back button. It subscribes once, so the component that mounted last has priority.
 *
 * @param onPress Returns true to consume the press.
 */
export function useBackButton(onPress: () => boolean): void {
  const handlePress = useEffectEvent(onPress);

  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handlePress());
    return () => subscription.remove();
  }, []);
}

/** Makes the back button end a selection mode of the focused screen, instead of leaving the screen. */
export function useCancelSelectionOnBack(isSelecting: boolean, cancelSelection: () => void): void {
  const navigation = useNavigation();
  useBackButton(() => {
    if (!isSelecting || !navigation.isFocused()) return false;
    cancelSelection();
    return true;
  });
}
