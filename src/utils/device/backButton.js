import { BackHandler } from 'react-native';

/** Android's Back button. Only the most recent subscriber is called. It never fires on iOS. */
export function createBackButton() {
  return {
    subscribe(listener) {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        listener();
        return true;
      });
      return () => subscription.remove();
    },
  };
}
