import { useSelector } from 'react-redux';
import { useParams } from 'react-router-native';

import { selectPropertySummary } from '../utils/store/selectors';

/** Returns `{ property, diagnoses }` for the route's propertyId, or undefined once it is deleted. */
export function usePropertySummary() {
  const { propertyId } = useParams();
  return useSelector((state) => selectPropertySummary(state, propertyId));
}
