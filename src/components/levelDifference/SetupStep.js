import Play from 'lucide-react-native/icons/play';
import Smartphone from 'lucide-react-native/icons/smartphone';

import { TEST_SURFACES } from '../../utils/acoustics/levelDifference';
import { SURFACE_PLACEMENTS } from '../../utils/wording/levelDifferenceSteps';
import { SURFACE_LABELS } from '../../utils/wording/locations';
import { Button } from '../common/Button';
import { ChipGroup } from '../common/Chip';
import { PageHeading } from '../common/Headings';
import { ListCard, ListRow } from '../common/ListRow';
import { PartitionDrawing } from './PartitionDrawing';
import { ShareTestSoundButton } from './ShareTestSoundButton';
import { StepFrame } from './StepFrame';

const SURFACE_OPTIONS = TEST_SURFACES.map((value) => ({
  value,
  label: SURFACE_LABELS[value],
}));

export function SetupStep({ flow, onClose }) {
  const { surface, setSurface, finishSetup } = flow;
  return (
    <StepFrame
      stepIndex={0}
      onClose={onClose}
      footer={<Button label="The sound is playing" onPress={finishSetup} />}
    >
      <PageHeading title="What will you test?" />
      <ChipGroup
        label="What to test"
        options={SURFACE_OPTIONS}
        selectedValue={surface}
        onSelect={setSurface}
      />
      <PartitionDrawing surface={surface} side="source" />
      <ListCard>
        <ListRow
          icon={Smartphone}
          title="Place a second phone"
          message={SURFACE_PLACEMENTS[surface]}
        />
        <ListRow
          icon={Play}
          title="Play the test sound, loud"
          message="Warn the neighbours first. On that phone, open Settings in Hushgrade, then Play test sound. Or send it the file to play on repeat."
        />
      </ListCard>
      <ShareTestSoundButton />
    </StepFrame>
  );
}
