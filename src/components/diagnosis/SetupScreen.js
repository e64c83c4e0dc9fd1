import Building from 'lucide-react-native/icons/building-complex';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useLocation } from 'react-router-native';

import { useNavigation } from '../../hooks/useNavigation';
import { usePermission } from '../../hooks/usePermission';
import { usePropertyForm } from '../../hooks/usePropertyForm';
import { useServices } from '../../hooks/useServices';
import { suggestPropertyName } from '../../utils/forms/propertyForm';
import { startDraft } from '../../utils/store/diagnosisActions';
import { selectProperties } from '../../utils/store/selectors';
import { Button } from '../common/Button';
import { ChipGroup } from '../common/Chip';
import { DiscardDialog } from '../common/DiscardDialog';
import { PageHeading } from '../common/Headings';
import { ListCard, ListRow } from '../common/ListRow';
import { PermissionNotice } from '../common/PermissionNotice';
import { Screen } from '../common/Screen';
import { PropertyFields } from '../properties/PropertyFields';

// Older properties are reached from their own page.
const RECENT_PROPERTY_COUNT = 3;
const NEW_PROPERTY_OPTION = { value: 'new', label: 'New property' };

/** Names a new property or picks a stored one. The location's state may preselect `propertyId`. */
export function SetupScreen() {
  const dispatch = useDispatch();
  const { audioSource } = useServices();
  const { canNavigate, goBack, replaceRoute } = useNavigation();
  const properties = useSelector(selectProperties);
  const presetPropertyId = useLocation().state?.propertyId;
  const [selectedId, setSelectedId] = useState(presetPropertyId ?? NEW_PROPERTY_OPTION.value);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const permission = usePermission(audioSource);
  const form = usePropertyForm({ name: suggestPropertyName(properties) }, (propertyValues) =>
    startDiagnosis({ propertyValues }),
  );
  const property = properties.find(({ id }) => id === selectedId);
  const recentOptions = properties
    .slice(-RECENT_PROPERTY_COUNT)
    .reverse()
    .map(({ id, name }) => ({ value: id, label: name }));

  async function startDiagnosis(target) {
    // The keyboard would hide the notice of a denied permission.
    Keyboard.dismiss();
    const isGranted = await permission.requestPermission();
    if (!isGranted || !canNavigate()) return;
    replaceRoute(`/diagnoses/${dispatch(startDraft(target))}/prepare`);
  }

  return (
    <Screen
      title="New diagnosis"
      closeLabel="Close"
      onBack={form.dirty ? () => setIsConfirmingDiscard(true) : goBack}
      footer={
        <Button
          label="Next"
          onPress={property ? () => startDiagnosis({ property }) : form.submitForm}
        />
      }
    >
      {permission.status === 'denied' ? (
        <PermissionNotice permission="microphone" />
      ) : (
        <PageHeading
          title="Where are you?"
          message="Next, Hushgrade needs your microphone. Nothing is recorded."
        />
      )}
      {!presetPropertyId && recentOptions.length > 0 && (
        <ChipGroup
          label="Property"
          options={[NEW_PROPERTY_OPTION, ...recentOptions]}
          selectedValue={selectedId}
          onSelect={setSelectedId}
        />
      )}
      {property ? (
        <ListCard>
          <ListRow
            icon={Building}
            title={property.name}
            message="This diagnosis will be added to it."
          />
        </ListCard>
      ) : (
        <PropertyFields form={form} />
      )}
      {isConfirmingDiscard && (
        <DiscardDialog onDiscard={goBack} onCancel={() => setIsConfirmingDiscard(false)} />
      )}
    </Screen>
  );
}
