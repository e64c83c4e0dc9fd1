import Minus from 'lucide-react-native/icons/minus';
import Moon from 'lucide-react-native/icons/moon';
import Plus from 'lucide-react-native/icons/plus';
import Sun from 'lucide-react-native/icons/sun';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { useSave } from '../../hooks/useSave';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import { getPeriod, HOURS, NOISE_LIMITS, wrapHour } from '../../utils/acoustics/noiseLimits';
import { selectSettings } from '../../utils/store/selectors';
import { savePeriodHours } from '../../utils/store/settingsActions';
import { formatHour } from '../../utils/wording/format';
import { AppText } from '../common/AppText';
import { Button, ButtonRow } from '../common/Button';
import { Dialog } from '../common/Dialog';
import { ErrorNotice } from '../common/ErrorNotice';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Row';

const EQUAL_HOURS_MESSAGE = 'Day and night cannot start at the same hour.';
const PERIOD_COLOR_NAMES = { day: 'accent', night: 'textMuted' };
const AXIS_HOURS = [0, 12, 24];

function DayStrip({ hours }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.strip}>
      <Row gap={2}>
        {HOURS.map((hour) => {
          const period = getPeriod(hour, hours);
          const backgroundColor = colors[PERIOD_COLOR_NAMES[period]];
          return <View key={hour} style={[styles.cell, styles[period], { backgroundColor }]} />;
        })}
      </Row>
      <Row style={styles.spread}>
        {AXIS_HOURS.map((hour) => (
          <AppText key={hour} variant="caption" color="textMuted">
            {formatHour(hour)}
          </AppText>
        ))}
      </Row>
    </View>
  );
}

function HourStepper({ label, icon, period, hour, onChange }) {
  const { colors } = useTheme();
  const { accessibility } = useServices();

  function shiftHour(hourCount) {
    const nextHour = wrapHour(hour + hourCount);
    onChange(nextHour);
    accessibility.announce(formatHour(nextHour));
  }

  return (
    <Row gap={6} isWrapping style={styles.spread}>
      <Row gap={8}>
        <Icon icon={icon} color={PERIOD_COLOR_NAMES[period]} />
        <AppText variant="bodyStrong">{label}</AppText>
      </Row>
      <Row gap={0} style={[styles.stepper, { backgroundColor: colors.surfaceMuted }]}>
        <IconButton label={`${label} earlier`} icon={Minus} onPress={() => shiftHour(-1)} />
        <AppText variant="bodyStrong">{formatHour(hour)}</AppText>
        <IconButton label={`${label} later`} icon={Plus} onPress={() => shiftHour(1)} />
      </Row>
    </Row>
  );
}

export function PeriodHoursDialog({ onClose }) {
  const settings = useSelector(selectSettings);
  const { runSave, isSaving, errorMessage } = useSave();
  const [dayStartHour, setDayStartHour] = useState(settings.dayStartHour);
  const [nightStartHour, setNightStartHour] = useState(settings.nightStartHour);
  const hours = { dayStartHour, nightStartHour };
  const areHoursEqual = dayStartHour === nightStartHour;

  async function saveHours() {
    if (await runSave(savePeriodHours(hours))) onClose();
  }

  return (
    <Dialog
      title="Day and night"
      message={`The meter counts up to ${NOISE_LIMITS.day.quietMaxDb} dB as quiet by day, and up to ${NOISE_LIMITS.night.quietMaxDb} dB at night.`}
      isBusy={isSaving}
      onDismiss={onClose}
    >
      {/* The sheet grows upwards, so a notice here never moves the steppers under a thumb. */}
      {areHoursEqual ? <ErrorNotice message={EQUAL_HOURS_MESSAGE} /> : <DayStrip hours={hours} />}
      <HourStepper
        label="Day starts"
        icon={Sun}
        period="day"
        hour={dayStartHour}
        onChange={setDayStartHour}
      />
      <HourStepper
        label="Night starts"
        icon={Moon}
        period="night"
        hour={nightStartHour}
        onChange={setNightStartHour}
      />
      <View style={styles.actions}>
        <ErrorNotice message={errorMessage} />
        <ButtonRow>
          <Button label="Cancel" variant="secondary" isDisabled={isSaving} onPress={onClose} />
          <Button label="Save" isDisabled={areHoursEqual} isBusy={isSaving} onPress={saveHours} />
        </ButtonRow>
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  strip: { gap: 4 },
  cell: { flex: 1, borderRadius: 3 },
  day: { height: 24 },
  night: { height: 10 },
  spread: { justifyContent: 'space-between' },
  stepper: { borderRadius: 22 },
  actions: { gap: 10, marginTop: 8 },
});
