import { useEffect, useMemo, useRef } from 'react';
import { useLocation, useNavigate } from 'react-router-native';

/**
 * Returns `pushRoute`, `replaceRoute` and `goBack`. A component navigates at most once from a
 * location and never after unmounting, so a double tap or a late promise cannot move twice.
 */
export function useNavigation() {
  const navigate = useNavigate();
  const { key: locationKey } = useLocation();
  const canNavigateRef = useRef(true);

  useEffect(() => {
    canNavigateRef.current = true;
    return () => {
      canNavigateRef.current = false;
    };
  }, [locationKey]);

  return useMemo(() => {
    function navigateOnce(...navigateArguments) {
      if (!canNavigateRef.current) return;
      canNavigateRef.current = false;
      navigate(...navigateArguments);
    }
    return {
      canNavigate: () => canNavigateRef.current,
      pushRoute: (path, state) => navigateOnce(path, { state }),
      replaceRoute: (path, state) => navigateOnce(path, { state, replace: true }),
      goBack: () => navigateOnce(-1),
    };
  }, [navigate]);
}
