import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useNavigation } from '../../hooks/useNavigation';
import { usePropertySummary } from '../../hooks/usePropertySummary';
import { SIZES } from '../../utils/theme';
import { formatDate, formatTime } from '../../utils/wording/format';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { GoBack } from '../common/GoBack';
import { PageHeading, SectionHeading } from '../common/Headings';
import { IconButton } from '../common/IconButton';
import { Screen } from '../common/Screen';
import { VerificationList } from '../verification/VerificationList';
import { DeletePropertyDialog } from './DeletePropertyDialog';
import { DiagnosisCard } from './DiagnosisCard';

export function PropertyScreen() {
  const summary = usePropertySummary();
  const { pushRoute } = useNavigation();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  if (!summary) return <GoBack />;
  const { property, diagnoses } = summary;

  const list = {
    data: diagnoses,
    renderItem: ({ item: diagnosis }) => (
      <DiagnosisCard
        title={formatDate(diagnosis.createdAt)}
        detail={formatTime(diagnosis.createdAt)}
        diagnosis={diagnosis}
        onPress={() => pushRoute(`/diagnoses/${diagnosis.id}`)}
      />
    ),
    ListEmptyComponent: (
      <AppText color="textMuted">None yet. Start one when you are in the room.</AppText>
    ),
    ListFooterComponent: (
      <View style={styles.listFooter}>
        <VerificationList diagnoses={diagnoses} />
        <Button
          label="Delete property"
          icon={Trash}
          variant="danger"
          isCompact
          style={styles.deleteButton}
          onPress={() => setIsConfirmingDelete(true)}
        />
      </View>
    ),
  };

  return (
    <>
      <Screen
        title="Property"
        headerAction={
          <IconButton
            label="Edit property"
            icon={Pencil}
            onPress={() => pushRoute(`/properties/${property.id}/edit`)}
          />
        }
        contentKey={diagnoses.length}
        list={list}
        footer={
          <Button
            label="New diagnosis"
            icon={Plus}
            onPress={() => pushRoute('/new-diagnosis', { propertyId: property.id })}
          />
        }
      >
        <PageHeading title={property.name} message={property.roomLabel || undefined} />
        {property.notes !== '' && (
          <Card>
            <AppText>{property.notes}</AppText>
          </Card>
        )}
        <SectionHeading title="Diagnoses" />
      </Screen>
      {isConfirmingDelete && (
        <DeletePropertyDialog property={property} onClose={() => setIsConfirmingDelete(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  listFooter: { gap: SIZES.gap },
  deleteButton: { marginTop: SIZES.gap },
});
