import { useState } from 'react';
import { useStore } from 'react-redux';
import { createMemoryRouter, RouterProvider } from 'react-router-native';

import { selectDraft } from '../../utils/store/selectors';
import { ROUTES } from '../routes';

// The behaviour of React Router 7, which version 6 warns about until it is chosen.
const ROUTER_FUTURE_FLAGS = {
  v7_fetcherPersist: true,
  v7_normalizeFormMethod: true,
  v7_partialHydration: true,
  v7_relativeSplatPath: true,
  v7_skipActionErrorRevalidation: true,
};

// Navigation stays synchronous, so that leaving a screen releases the microphone at once.
const PROVIDER_FUTURE_FLAGS = { v7_startTransition: false };

/** Starts at Properties or, after the error boundary's Retry, at the unsaved diagnosis. */
export function AppRouter() {
  const store = useStore();
  const [router] = useState(() => {
    const draft = selectDraft(store.getState());
    const initialEntries = draft ? ['/', `/diagnoses/${draft.id}`] : ['/'];
    return createMemoryRouter(ROUTES, { initialEntries, future: ROUTER_FUTURE_FLAGS });
  });
  return <RouterProvider router={router} future={PROVIDER_FUTURE_FLAGS} />;
}
