import Speaker from 'lucide-react-native/icons/speaker';

import { useNavigation } from '../../hooks/useNavigation';
import { estimateInsulationGrade } from '../../utils/acoustics/insulationGrade';
import {
  describeInsulationGrade,
  formatInsulationGrade,
} from '../../utils/wording/levelDifference';
import { SURFACE_LABELS } from '../../utils/wording/locations';
import { SectionHeading } from '../common/Headings';
import { ListCard, ListRow } from '../common/ListRow';
import { getGradeAppearance } from './gradeAppearance';

/** The wall tests of `diagnosis` on its result, and the way to run another. */
export function LevelDifferenceSection({ diagnosis: { id, levelDifferenceTests } }) {
  const { pushRoute } = useNavigation();
  return (
    <>
      <SectionHeading title="Wall tests" />
      <ListCard>
        {levelDifferenceTests.map((test) => {
          const grade = estimateInsulationGrade(test.bandDifferences);
          return (
            <ListRow
              key={test.id}
              icon={getGradeAppearance(grade, test.surface).icon}
              title={`${SURFACE_LABELS[test.surface]} · ${formatInsulationGrade(grade)}`}
              message={describeInsulationGrade(grade, test.surface).summary}
              onPress={() => pushRoute(`/diagnoses/${id}/wall-tests/${test.id}`)}
            />
          );
        })}
        <ListRow
          icon={Speaker}
          title={levelDifferenceTests.length > 0 ? 'Run another test' : 'Run a wall test'}
          message="Measures what a wall, door or window really stops. Needs a second phone."
          onPress={() => pushRoute(`/diagnoses/${id}/wall-test`)}
        />
      </ListCard>
    </>
  );
}
