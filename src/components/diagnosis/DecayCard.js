import BrickWall from 'lucide-react-native/icons/brick-wall';
import Waves from 'lucide-react-native/icons/waves-horizontal';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { classifyReverb } from '../../utils/acoustics/reverbClass';
import { classifyWall } from '../../utils/acoustics/wallClass';
import { formatRt60, WALL_CLASS_LABELS } from '../../utils/wording/diagnosis';
import { formatNumber } from '../../utils/wording/format';
import { LineChart } from '../charts/LineChart';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { Row } from '../common/Row';
import { TextPair } from '../common/TextPair';

const LEVEL_AXIS = {
  min: -40,
  max: 0,
  ticks: [0, -20, -40].map((value) => ({ value, label: formatNumber(value) })),
};

const ECHO_TITLES = { dead: 'Hardly any echo', normal: 'Normal echo', live: 'A strong echo' };

function describeResult(stepId, result) {
  if (stepId === 'knock') {
    return {
      icon: BrickWall,
      title: `Sounds like a ${WALL_CLASS_LABELS[classifyWall(result)].toLowerCase()} wall`,
      detail: `The knock faded in ${Math.round(result.decayMs)}\u00a0ms.`,
    };
  }
  const durationText = formatRt60({
    rt60Sec: result.rt60Sec,
    isRt60Approximate: result.isApproximate,
  });
  return {
    icon: Waves,
    title: ECHO_TITLES[classifyReverb(result.rt60Sec)],
    detail: `A sound lingers here for ${durationText.toLowerCase()}.`,
  };
}

/** The class that a knock or clap gave, over the decay that was heard. */
export function DecayCard({ stepId, result }) {
  const { icon, title, detail } = describeResult(stepId, result);
  useAnnouncement(`${title}. ${detail}`);
  const { stepMs, levelsDb } = result.decayCurve;
  const points = levelsDb.map((levelDb, index) => ({ x: index * stepMs, y: levelDb }));
  const durationMs = Math.max(levelsDb.length - 1, 1) * stepMs;
  const timeTicks = [
    { value: 0, label: stepId === 'knock' ? 'Knock' : 'Clap', anchor: 'start' },
    { value: durationMs, label: `${Math.round(durationMs)} ms later`, anchor: 'end' },
  ];
  return (
    <Card>
      <Row>
        <IconTile icon={icon} />
        <TextPair title={title} titleVariant="subheading" detail={detail} />
      </Row>
      <LineChart
        summary={`How the sound faded, in decibels. ${detail}`}
        height={130}
        xAxis={{ min: 0, max: durationMs, ticks: timeTicks }}
        yAxis={LEVEL_AXIS}
        series={[{ color: 'accent', points }]}
      />
    </Card>
  );
}
