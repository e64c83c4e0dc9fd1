import { useEffect } from 'react';
import { useStore } from 'react-redux';

import { selectLockOwnerId } from '../utils/store/selectors';
import { useServices } from './useServices';

/** Has the screen reader speak `message` when it changes, but never into a running capture. */
export function useAnnouncement(message) {
  const { accessibility } = useServices();
  const store = useStore();
  useEffect(() => {
    if (message && selectLockOwnerId(store.getState()) === null) accessibility.announce(message);
  }, [accessibility, message, store]);
}
