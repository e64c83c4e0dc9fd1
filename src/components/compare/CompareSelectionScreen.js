import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Columns2 from 'lucide-react-native/icons/columns-2';
import Plus from 'lucide-react-native/icons/plus';
import { useDispatch, useSelector } from 'react-redux';

import { useNavigation } from '../../hooks/useNavigation';
import { comparedIdsChanged } from '../../utils/store/propertyListSlice';
import { selectComparedDiagnoses, selectSavedDiagnoses } from '../../utils/store/selectors';
import { MAX_COMPARED_COUNT, MIN_COMPARED_COUNT } from '../../utils/wording/comparison';
import { formatDateTime } from '../../utils/wording/format';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { GradeRing } from '../common/GradeRing';
import { Icon } from '../common/Icon';
import { Row } from '../common/Row';
import { Screen } from '../common/Screen';
import { TextPair } from '../common/TextPair';

function DiagnosisOption({ diagnosis, isSelected, isDisabled, onToggle }) {
  const { property, score, grade, createdAt } = diagnosis;
  const detail = [property.roomLabel, formatDateTime(createdAt)].filter(Boolean).join(' · ');
  return (
    <Card
      role="checkbox"
      label={[property.name, detail, grade && `grade ${grade}`].filter(Boolean).join(', ')}
      aria-checked={isSelected}
      isDisabled={isDisabled}
      color={isSelected ? 'accentMuted' : 'surface'}
      onPress={onToggle}
    >
      <Row>
        <GradeRing score={score} grade={grade} size={46} />
        <TextPair title={property.name} titleLineCount={2} detail={detail} />
        <Icon
          icon={isSelected ? CircleCheck : Circle}
          color={isSelected ? 'accent' : 'textMuted'}
          size={24}
        />
      </Row>
    </Card>
  );
}

export function CompareSelectionScreen() {
  const dispatch = useDispatch();
  const { pushRoute, replaceRoute } = useNavigation();
  const diagnoses = useSelector(selectSavedDiagnoses);
  const selectedIds = useSelector(selectComparedDiagnoses).map(({ id }) => id);

  if (diagnoses.length < MIN_COMPARED_COUNT) {
    return (
      <Screen title="Compare">
        <EmptyState
          icon={Columns2}
          title="Compare needs two diagnoses"
          message="Measure and save another room, then come back to see them side by side."
        >
          <Button
            label="New diagnosis"
            icon={Plus}
            onPress={() => replaceRoute('/new-diagnosis')}
          />
        </EmptyState>
      </Screen>
    );
  }

  function renderOption({ item: diagnosis }) {
    const isSelected = selectedIds.includes(diagnosis.id);
    const toggledIds = isSelected
      ? selectedIds.filter((id) => id !== diagnosis.id)
      : [...selectedIds, diagnosis.id];
    return (
      <DiagnosisOption
        diagnosis={diagnosis}
        isSelected={isSelected}
        isDisabled={toggledIds.length > MAX_COMPARED_COUNT}
        onToggle={() => dispatch(comparedIdsChanged(toggledIds))}
      />
    );
  }

  const canCompare = selectedIds.length >= MIN_COMPARED_COUNT;
  return (
    <Screen
      title="Compare"
      list={{ data: diagnoses, renderItem: renderOption }}
      footer={
        <Button
          label={canCompare ? `Compare these ${selectedIds.length}` : 'Choose at least two'}
          isDisabled={!canCompare}
          onPress={() => pushRoute('/compare/table')}
        />
      }
    >
      <AppText color="textMuted">Choose two to four diagnoses to see side by side.</AppText>
    </Screen>
  );
}
