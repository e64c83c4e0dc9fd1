import { useState } from 'react';

import { useNavigation } from '../../hooks/useNavigation';
import { usePropertyForm } from '../../hooks/usePropertyForm';
import { usePropertySummary } from '../../hooks/usePropertySummary';
import { useSave } from '../../hooks/useSave';
import { saveProperty } from '../../utils/store/propertyActions';
import { Button } from '../common/Button';
import { DiscardDialog } from '../common/DiscardDialog';
import { ErrorNotice } from '../common/ErrorNotice';
import { GoBack } from '../common/GoBack';
import { Screen } from '../common/Screen';
import { PropertyFields } from './PropertyFields';

function EditPropertyForm({ property }) {
  const { goBack } = useNavigation();
  const { runSave, isSaving, errorMessage } = useSave();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const form = usePropertyForm(property, async (values) => {
    if (await runSave(saveProperty({ ...property, ...values }))) goBack();
  });
  return (
    <Screen
      title="Edit property"
      onBack={form.dirty ? () => setIsConfirmingDiscard(true) : goBack}
      footer={
        <>
          <ErrorNotice message={errorMessage} />
          <Button label="Save" isBusy={isSaving} onPress={form.submitForm} />
        </>
      }
    >
      <PropertyFields form={form} />
      {isConfirmingDiscard && (
        <DiscardDialog onDiscard={goBack} onCancel={() => setIsConfirmingDiscard(false)} />
      )}
    </Screen>
  );
}

export function EditPropertyScreen() {
  const summary = usePropertySummary();
  return summary ? <EditPropertyForm property={summary.property} /> : <GoBack />;
}
