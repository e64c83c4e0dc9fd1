import { DISCLAIMER } from '../../utils/wording/diagnosis';
import { AppText } from './AppText';

export function Disclaimer() {
  return (
    <AppText variant="caption" color="textMuted">
      {DISCLAIMER}
    </AppText>
  );
}
