import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';

import { pickBackup } from '../utils/export/backupActions';
import { describeRefusal } from '../utils/wording/backup';
import { useServices } from './useServices';

const IDLE_STATE = { isReading: false, preview: null, refusal: null };

/**
 * The first half of a restore. `pickFile` ends with a `preview` (the result of pickBackup), with a
 * `refusal` (`{ title, message }`), or with neither if the user cancels.
 */
export function useRestore() {
  const dispatch = useDispatch();
  const services = useServices();
  const [state, setState] = useState(IDLE_STATE);
  const isPickingRef = useRef(false);

  async function pickFile() {
    if (isPickingRef.current) return;
    isPickingRef.current = true;
    setState({ ...IDLE_STATE, isReading: true });
    try {
      setState({ ...IDLE_STATE, preview: await dispatch(pickBackup(services)) });
    } catch (error) {
      setState({ ...IDLE_STATE, refusal: describeRefusal(error) });
    } finally {
      isPickingRef.current = false;
    }
  }

  return { ...state, pickFile, closeRestore: () => setState(IDLE_STATE) };
}
