import { useEffect } from 'react';

import { useNavigation } from '../../hooks/useNavigation';

/** Rendered in place of a screen whose record was deleted or discarded. */
export function GoBack() {
  const { goBack } = useNavigation();
  useEffect(goBack, [goBack]);
  return null;
}
