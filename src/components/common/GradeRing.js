import { getGradeColorName } from '../../utils/theme';
import { AppText } from './AppText';
import { ProgressRing } from './ProgressRing';

/** A small ring that shows `score` around its `grade`. Both are null for an unfinished diagnosis. */
export function GradeRing({ score, grade, size = 54 }) {
  const color = getGradeColorName(grade);
  return (
    <ProgressRing
      accessible
      role="img"
      aria-label={grade ? `Grade ${grade}` : 'No grade yet'}
      progress={(score ?? 0) / 100}
      size={size}
      thickness={5}
      color={color}
    >
      <AppText variant="heading" color={color} maxFontSizeMultiplier={1}>
        {grade ?? '–'}
      </AppText>
    </ProgressRing>
  );
}
