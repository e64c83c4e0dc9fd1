import { removeProperty, upsertRecord } from './changes';
import { commitChange } from './persistence';
import { formatTimestamp } from './records';

export function saveProperty(property) {
  return (dispatch, getState, { clock }) =>
    dispatch(
      commitChange((records) =>
        upsertRecord(records, 'properties', {
          ...property,
          updatedAt: formatTimestamp(clock.now()),
        }),
      ),
    );
}

export function deleteProperty(propertyId) {
  return commitChange((records) => removeProperty(records, propertyId));
}
