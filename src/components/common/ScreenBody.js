import { FlatList, ScrollView, StyleSheet, View } from 'react-native';

import { useScrollRestoration } from '../../hooks/useScrollRestoration';
import { SIZES } from '../../utils/theme';
import { FadeIn } from './FadeIn';

/**
 * The scrolling content and fixed footer of a Screen or TabScreen. With `list` (FlatList props)
 * the content is a virtualised list and `children` are its header.
 */
export function ScreenBody({ list, footer, children }) {
  const scrollProps = { ...useScrollRestoration(), keyboardShouldPersistTaps: 'handled' };
  return (
    <>
      <FadeIn style={styles.body}>
        {list ? (
          <FlatList
            ListHeaderComponent={
              children ? <View style={styles.listHeader}>{children}</View> : null
            }
            initialNumToRender={8}
            {...scrollProps}
            {...list}
            contentContainerStyle={[styles.content, list.contentContainerStyle]}
          />
        ) : (
          <ScrollView {...scrollProps} contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        )}
      </FadeIn>
      {footer && <View style={styles.footer}>{footer}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: SIZES.gap,
    paddingHorizontal: SIZES.screenMargin,
    paddingTop: 4,
    paddingBottom: SIZES.gap,
  },
  listHeader: { gap: SIZES.gap },
  footer: {
    gap: 10,
    paddingHorizontal: SIZES.screenMargin,
    paddingTop: 8,
    paddingBottom: SIZES.gap,
  },
});
