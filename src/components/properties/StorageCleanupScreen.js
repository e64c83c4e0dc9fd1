import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useSelector } from 'react-redux';

import { useDiagnosis } from '../../hooks/useDiagnosis';
import { useNavigation } from '../../hooks/useNavigation';
import { selectPropertySummaries } from '../../utils/store/selectors';
import { formatCount, formatDate } from '../../utils/wording/format';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Row';
import { Screen } from '../common/Screen';
import { TextPair } from '../common/TextPair';
import { DeletePropertyDialog } from './DeletePropertyDialog';

/** Deletes other properties while an unsaved diagnosis, which leaving would discard, waits. */
export function StorageCleanupScreen() {
  const { propertyId } = useDiagnosis();
  const { goBack } = useNavigation();
  const summaries = useSelector(selectPropertySummaries);
  const [propertyToDelete, setPropertyToDelete] = useState(null);

  function renderProperty({ item: { property, diagnoses } }) {
    const countText = formatCount(diagnoses.length, 'diagnosis', 'diagnoses');
    return (
      <Card>
        <Row>
          <TextPair
            title={property.name}
            detail={`${formatDate(property.createdAt)} · ${countText}`}
          />
          <IconButton
            label={`Delete ${property.name}`}
            icon={Trash}
            color="danger"
            onPress={() => setPropertyToDelete(property)}
          />
        </Row>
      </Card>
    );
  }

  return (
    <>
      <Screen
        title="Make room"
        list={{
          data: summaries.filter(({ property }) => property.id !== propertyId),
          keyExtractor: ({ property }) => property.id,
          renderItem: renderProperty,
        }}
        footer={<Button label="Back to the result" onPress={goBack} />}
      >
        <AppText color="textMuted">
          Your new readings are waiting. Delete a property you no longer need, then save again.
        </AppText>
      </Screen>
      {propertyToDelete && (
        <DeletePropertyDialog
          property={propertyToDelete}
          onClose={() => setPropertyToDelete(null)}
        />
      )}
    </>
  );
}
