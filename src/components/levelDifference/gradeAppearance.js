import { classifyInsulation } from '../../utils/acoustics/insulationGrade';
import { SURFACE_ICONS } from '../common/surfaceIcons';

const CLASS_TONES = { good: 'success', fair: 'warning', poor: 'danger', inconclusive: 'neutral' };

/** Returns the `icon` and `tone` of a test. The classes are for walls, so only a wall is judged. */
export function getGradeAppearance(grade, surface) {
  const insulationClass = classifyInsulation(grade);
  const isRated = surface === 'wall' || insulationClass === 'inconclusive';
  const tone = isRated ? CLASS_TONES[insulationClass] : 'accent';
  return { icon: SURFACE_ICONS[surface], tone };
}
