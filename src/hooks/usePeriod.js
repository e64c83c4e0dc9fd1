import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

import { getPeriod } from '../utils/acoustics/noiseLimits';
import { selectSettings } from '../utils/store/selectors';
import { useServices } from './useServices';

const MINUTE_MS = 60000;

function getLocalHour(clock) {
  return new Date(clock.now()).getHours();
}

/** Returns "day" or "night" for the local time, which is checked at the start of each minute. */
export function usePeriod() {
  const { clock } = useServices();
  const settings = useSelector(selectSettings);
  const [hour, setHour] = useState(() => getLocalHour(clock));

  useEffect(() => {
    let timeoutId;
    function scheduleUpdate() {
      timeoutId = clock.setTimeout(updateHour, MINUTE_MS - (clock.now() % MINUTE_MS));
    }
    function updateHour() {
      setHour(getLocalHour(clock));
      scheduleUpdate();
    }
    scheduleUpdate();
    return () => clock.clearTimeout(timeoutId);
  }, [clock]);

  return getPeriod(hour, settings);
}
