import { useEffect } from 'react';

import { deleteExpiredExports } from '../utils/export/exportFiles';

/**
 * Deletes expired temporary files at launch and on each move to the background. The return to the
 * foreground is avoided, because the file picker's copy is being read then.
 */
export function useExportCleanup(services) {
  useEffect(() => {
    deleteExpiredExports(services);
    return services.appState.subscribe((status) => {
      if (status === 'background') deleteExpiredExports(services);
    });
  }, [services]);
}
