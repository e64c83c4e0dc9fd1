import Hammer from 'lucide-react-native/icons/hammer';
import House from 'lucide-react-native/icons/house';
import Wallet from 'lucide-react-native/icons/wallet';

import { describeWholeRoomChange, formatCostRange } from '../../utils/wording/countermeasure';
import { ListCard, ListRow } from '../common/ListRow';

export function CountermeasureFacts({ item, countermeasure }) {
  const { isCostEstimated, canFitWithoutDrilling, target } = countermeasure;
  return (
    <ListCard>
      <ListRow icon={House} {...describeWholeRoomChange(item)} />
      <ListRow
        icon={Wallet}
        title={formatCostRange(countermeasure)}
        message={isCostEstimated ? 'Our estimate. Check before you buy.' : 'From published prices.'}
      />
      {target !== 'ear' && (
        <ListRow
          icon={Hammer}
          title={canFitWithoutDrilling ? 'No drilling' : 'Needs drilling or building work'}
          message={canFitWithoutDrilling ? 'You can fit it yourself.' : 'Ask your landlord first.'}
        />
      )}
    </ListCard>
  );
}
