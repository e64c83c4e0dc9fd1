import Blinds from 'lucide-react-native/icons/blinds';
import BrickWall from 'lucide-react-native/icons/brick-wall';
import Columns2 from 'lucide-react-native/icons/columns-2';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import Ear from 'lucide-react-native/icons/ear';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Layers from 'lucide-react-native/icons/layers';
import Ruler from 'lucide-react-native/icons/ruler';
import WashingMachine from 'lucide-react-native/icons/washing-machine';

const ICONS_BY_TARGET = {
  window: Columns2,
  wall: BrickWall,
  door: DoorClosed,
  gap: Ruler,
  floor: WashingMachine,
  ear: Ear,
};

const ICONS_BY_ID = {
  'soundproof-curtains': Blinds,
  'insulation-sheet': Layers,
  'mass-loaded-vinyl': Layers,
  'foam-panels': Grid3x3,
};

export function getCountermeasureIcon({ id, target }) {
  return ICONS_BY_ID[id] ?? ICONS_BY_TARGET[target];
}
