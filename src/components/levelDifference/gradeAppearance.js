import AppWindow from 'lucide-react-native/icons/app-window';
import BrickWall from 'lucide-react-native/icons/brick-wall';
import DoorClosed from 'lucide-react-native/icons/door-closed';

import { classifyInsulation } from '../../utils/acoustics/insulationGrade';

const SURFACE_ICONS = { wall: BrickWall, door: DoorClosed, window: AppWindow };
const WALL_TONES = { good: 'success', fair: 'warning', poor: 'danger', inconclusive: 'neutral' };

/** Returns the `icon` and `tone` of a test. The classes are for walls, so only a wall is judged. */
export function getGradeAppearance(grade, surface) {
  const tone = surface === 'wall' ? WALL_TONES[classifyInsulation(grade)] : 'accent';
  return { icon: SURFACE_ICONS[surface], tone };
}
