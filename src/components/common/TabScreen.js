import { StyleSheet } from 'react-native';

import { SIZES } from '../../utils/theme';
import { AppText } from './AppText';
import { Row } from './Row';
import { ScreenBody } from './ScreenBody';
import { ScreenFrame } from './ScreenFrame';

/** The screen of a tab, with a large title. See ScreenFrame for `onBack` and ScreenBody for other props. */
export function TabScreen({ title, headerAction, onBack, ...bodyProps }) {
  return (
    <ScreenFrame hasBottomInset={false} onBack={onBack}>
      <Row gap={4} isWrapping style={styles.header}>
        <AppText variant="title" role="heading">
          {title}
        </AppText>
        {headerAction}
      </Row>
      <ScreenBody {...bodyProps} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 64,
    justifyContent: 'space-between',
    alignContent: 'center',
    paddingHorizontal: SIZES.screenMargin,
    paddingTop: 8,
    paddingBottom: 4,
  },
});
