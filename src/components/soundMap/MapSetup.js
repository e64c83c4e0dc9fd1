import Volume2 from 'lucide-react-native/icons/volume-2';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useNavigation } from '../../hooks/useNavigation';
import { useTheme } from '../../hooks/useTheme';
import { SURFACES } from '../../utils/geometry/surfaceZones';
import { MODES_BY_CAPABILITY } from '../../utils/soundMap/mapDraft';
import { SURFACE_LABELS, SURFACE_NOUNS } from '../../utils/wording/locations';
import {
  CAPABILITY_NOTES,
  getIntroductionSteps,
  MODE_DESCRIPTIONS,
  MODE_LABELS,
} from '../../utils/wording/soundMapSteps';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ChipGroup } from '../common/Chip';
import { PageHeading, SectionHeading } from '../common/Headings';
import { IconButton } from '../common/IconButton';
import { IconTile } from '../common/IconTile';
import { ListCard, ListRow } from '../common/ListRow';
import { Row } from '../common/Row';
import { Screen } from '../common/Screen';
import { SURFACE_ICONS } from '../common/surfaceIcons';
import { TextPair } from '../common/TextPair';
import { SweepDrawing } from './SweepDrawing';

function SurfaceOption({ surface, isSelected, onPress }) {
  const { colors } = useTheme();
  return (
    <Card
      role="radio"
      label={SURFACE_LABELS[surface]}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.surfaceOption, { borderColor: isSelected ? colors.accent : colors.surface }]}
    >
      <IconTile icon={SURFACE_ICONS[surface]} tone={isSelected ? 'accent' : 'neutral'} />
      <AppText variant="bodyStrong">{SURFACE_LABELS[surface]}</AppText>
    </Card>
  );
}

function SurfaceChoice({ options, capability, onChange, onNext }) {
  const { pushRoute } = useNavigation();
  const modes = MODES_BY_CAPABILITY[capability];
  return (
    <Screen title="Sound map" closeLabel="Close" footer={<Button label="Next" onPress={onNext} />}>
      <PageHeading
        title="What will you map?"
        message="Shut the windows and doors, and pick a time when the noise is there."
      />
      <Row role="radiogroup" aria-label="Surface" isWrapping>
        {SURFACES.map((surface) => (
          <SurfaceOption
            key={surface}
            surface={surface}
            isSelected={surface === options.surface}
            onPress={() => onChange({ surface })}
          />
        ))}
      </Row>
      <SectionHeading title="How to place the spots" />
      <View>
        <ChipGroup
          label="How to place the spots"
          options={modes.map((mode) => ({ value: mode, label: MODE_LABELS[mode] }))}
          selectedValue={options.mode}
          onSelect={(mode) => onChange({ mode })}
        />
        <AppText variant="caption" color="textMuted">
          {[MODE_DESCRIPTIONS[options.mode], CAPABILITY_NOTES[capability]].join(' ').trim()}
        </AppText>
      </View>
      <ListCard>
        <ListRow
          icon={Volume2}
          title="Quiet right now?"
          message="Play the test sound on the other side, from a second phone or a speaker."
          onPress={() => pushRoute('/test-sound')}
        />
      </ListCard>
    </Screen>
  );
}

function Introduction({ options, onBack, onStart }) {
  const { goBack } = useNavigation();
  return (
    <Screen
      title="Sound map"
      onBack={onBack}
      headerAction={<IconButton label="Close" icon={X} onPress={goBack} />}
      footer={<Button label="Start mapping" onPress={onStart} />}
    >
      <PageHeading
        title={`Take the phone to the ${SURFACE_NOUNS[options.surface]}`}
        message="It hears where it is, not where it points."
      />
      <SweepDrawing surface={options.surface} />
      {getIntroductionSteps(options).map((step, index) => (
        <Row key={step.title} style={styles.step}>
          <Badge label={String(index + 1)} tone="accent" />
          <TextPair {...step} />
        </Row>
      ))}
    </Screen>
  );
}

/** The choice of `options` (`{ surface, mode }`), then the introduction to them. */
export function MapSetup({ options, capability, onChange, onStart }) {
  const [hasChosen, setHasChosen] = useState(false);
  return hasChosen ? (
    <Introduction options={options} onBack={() => setHasChosen(false)} onStart={onStart} />
  ) : (
    <SurfaceChoice
      options={options}
      capability={capability}
      onChange={onChange}
      onNext={() => setHasChosen(true)}
    />
  );
}

const styles = StyleSheet.create({
  surfaceOption: {
    flexGrow: 1,
    flexBasis: '40%',
    alignItems: 'center',
    gap: 6,
    padding: 12,
    borderWidth: 2,
  },
  step: { alignItems: 'flex-start' },
});
