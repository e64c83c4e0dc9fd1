import Columns2 from 'lucide-react-native/icons/columns-2';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { useNavigation } from '../../hooks/useNavigation';
import { useServices } from '../../hooks/useServices';
import { getLatestDiagnosis, sortPropertySummaries } from '../../utils/store/propertyList';
import { sortOrderChanged } from '../../utils/store/propertyListSlice';
import { selectPropertySummaries, selectSortOrder } from '../../utils/store/selectors';
import { SIZES } from '../../utils/theme';
import { formatShortDate } from '../../utils/wording/format';
import { Button } from '../common/Button';
import { ChipGroup } from '../common/Chip';
import { EmptyState } from '../common/EmptyState';
import { RoomDrawing } from '../common/RoomDrawing';
import { TabScreen } from '../common/TabScreen';
import { DiagnosisCard } from './DiagnosisCard';

const SORT_OPTIONS = [
  { value: 'newest', label: 'Newest' },
  { value: 'bestScore', label: 'Best score' },
];

export function PropertiesScreen() {
  const dispatch = useDispatch();
  const { clock } = useServices();
  const { pushRoute } = useNavigation();
  const summaries = useSelector(selectPropertySummaries);
  const sortOrder = useSelector(selectSortOrder);
  const sortedSummaries = useMemo(
    () => sortPropertySummaries(summaries, sortOrder),
    [summaries, sortOrder],
  );
  const newDiagnosisProps = {
    label: 'New diagnosis',
    icon: Plus,
    onPress: () => pushRoute('/new-diagnosis'),
  };

  if (summaries.length === 0) {
    return (
      <TabScreen title="Properties">
        <EmptyState
          drawing={<RoomDrawing height={190} />}
          title="No properties yet"
          message="Find out how thin a room’s walls are in about three minutes. Nothing is recorded."
        >
          <Button {...newDiagnosisProps} />
        </EmptyState>
      </TabScreen>
    );
  }

  function renderProperty({ item: summary }) {
    const { property } = summary;
    const diagnosis = getLatestDiagnosis(summary);
    const dateText = formatShortDate((diagnosis ?? property).createdAt, clock.now());
    return (
      <DiagnosisCard
        title={property.name}
        detail={[property.roomLabel, dateText].filter(Boolean).join(' · ')}
        diagnosis={diagnosis}
        onPress={() => pushRoute(`/properties/${property.id}`)}
      />
    );
  }

  return (
    <TabScreen
      title="Properties"
      headerAction={
        <Button
          label="Compare"
          icon={Columns2}
          variant="tonal"
          isCompact
          onPress={() => pushRoute('/compare')}
        />
      }
      contentKey={summaries.length}
      list={{
        data: sortedSummaries,
        keyExtractor: ({ property }) => property.id,
        renderItem: renderProperty,
        contentContainerStyle: styles.list,
      }}
      floatingAction={<Button {...newDiagnosisProps} style={styles.floatingButton} />}
    >
      {summaries.length > 1 && (
        <ChipGroup
          label="Sort by"
          options={SORT_OPTIONS}
          selectedValue={sortOrder}
          onSelect={(value) => dispatch(sortOrderChanged(value))}
        />
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: SIZES.buttonHeight + 40 },
  floatingButton: {
    alignSelf: 'flex-end',
    boxShadow: '0 6px 18px rgba(6, 32, 28, 0.28)',
  },
});
