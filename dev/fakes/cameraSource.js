import { useEffect } from 'react';
import { useSelector } from 'react-redux';

import { selectMapDraft } from '../../src/utils/store/mapDraftSlice';
import { DrawnRoom } from '../soundMap/DrawnRoom';
import { createFakePermission } from './permission';

/** A camera that shows a drawn room from the pose of the scripted `user`. */
export function createFakeCameraSource({ user, permissionAnswer }) {
  const errorListeners = new Set();

  function Preview({ style, onError }) {
    const surface = useSelector((state) => selectMapDraft(state)?.surface);
    useEffect(() => {
      errorListeners.add(onError);
      return () => errorListeners.delete(onError);
    }, [onError]);
    return surface ? (
      <DrawnRoom surface={surface} poseStore={user.poseStore} style={style} />
    ) : null;
  }

  return {
    ...createFakePermission(permissionAnswer),
    Preview,
    emitError: () => errorListeners.forEach((listener) => listener({ message: 'Camera in use' })),
    isOpen: () => errorListeners.size > 0,
  };
}
