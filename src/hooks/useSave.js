import { useCallback, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';

import { getSaveErrorMessage } from '../utils/wording/storage';

/**
 * Runs a thunk that writes to storage. `runSave(thunk)` resolves to true once the write has
 * succeeded. It resolves to false after a failure, which sets `errorMessage` and `errorCode`, and
 * for a second call while one is running.
 */
export function useSave() {
  const dispatch = useDispatch();
  const [state, setState] = useState({ isSaving: false, errorMessage: null });
  const isSavingRef = useRef(false);

  const runSave = useCallback(
    async (thunk) => {
      if (isSavingRef.current) return false;
      isSavingRef.current = true;
      setState({ isSaving: true, errorMessage: null });
      try {
        await dispatch(thunk);
        setState({ isSaving: false, errorMessage: null });
        return true;
      } catch (error) {
        setState({
          isSaving: false,
          errorMessage: getSaveErrorMessage(error),
          errorCode: error.code,
        });
        return false;
      } finally {
        isSavingRef.current = false;
      }
    },
    [dispatch],
  );

  return { ...state, runSave };
}
