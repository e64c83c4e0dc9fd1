import { AppText } from './AppText';
import { Column } from './Row';

/** A title over a muted detail, which takes the free width of a Row. */
export function TextPair({
  title,
  detail,
  titleVariant = 'bodyStrong',
  titleColor,
  titleLineCount,
}) {
  return (
    <Column>
      <AppText variant={titleVariant} color={titleColor} numberOfLines={titleLineCount}>
        {title}
      </AppText>
      {Boolean(detail) && (
        <AppText variant="caption" color="textMuted">
          {detail}
        </AppText>
      )}
    </Column>
  );
}
