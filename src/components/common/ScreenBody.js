import { useRef } from 'react';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';

import { RevealFieldContext, useFieldScroll } from '../../hooks/useFieldScroll';
import { useScrollRestoration } from '../../hooks/useScrollRestoration';
import { SIZES } from '../../utils/theme';
import { FadeIn } from './FadeIn';
import { Toast } from './Toast';

/**
 * The scrolling content and fixed `footer` of a Screen or TabScreen. With `list` (FlatList props)
 * the content is a virtualised list and `children` are its header; without, `stickyHeaderIndices`
 * goes to the ScrollView. Going back restores the scroll offset, unless `contentKey` has changed.
 */
export function ScreenBody({
  list,
  stickyHeaderIndices,
  contentKey,
  floatingAction,
  footer,
  children,
}) {
  const scrollRef = useRef(null);
  const { saveOffset, restoreOffset } = useScrollRestoration(scrollRef, contentKey);
  const { revealField, updateViewport } = useFieldScroll(scrollRef);
  const scrollProps = {
    ref: scrollRef,
    keyboardShouldPersistTaps: 'handled',
    scrollEventThrottle: 16,
    onLayout: ({ nativeEvent }) => updateViewport({ height: nativeEvent.layout.height }),
    onContentSizeChange: (contentWidth, contentHeight) => restoreOffset(contentHeight),
    onScroll({ nativeEvent }) {
      saveOffset(nativeEvent.contentOffset.y);
      updateViewport({ offset: nativeEvent.contentOffset.y });
    },
  };
  return (
    <FadeIn style={styles.fill}>
      <View style={styles.fill}>
        <RevealFieldContext value={revealField}>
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
            <ScrollView
              {...scrollProps}
              stickyHeaderIndices={stickyHeaderIndices}
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          )}
        </RevealFieldContext>
        <View style={styles.overlay}>
          <Toast />
          {floatingAction}
        </View>
      </View>
      {footer && (
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          style={styles.footerFrame}
          contentContainerStyle={styles.footer}
        >
          {footer}
        </ScrollView>
      )}
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: SIZES.gap,
    paddingHorizontal: SIZES.screenMargin,
    paddingTop: 4,
    paddingBottom: SIZES.gap,
  },
  listHeader: { gap: SIZES.gap },
  overlay: {
    position: 'absolute',
    left: SIZES.screenMargin,
    right: SIZES.screenMargin,
    bottom: SIZES.gap,
    gap: SIZES.gap,
    pointerEvents: 'box-none',
  },
  // Large text on a small phone can make a footer taller than the screen, so it scrolls past this.
  footerFrame: { flexGrow: 0, flexShrink: 0, maxHeight: '60%' },
  footer: {
    gap: 10,
    paddingHorizontal: SIZES.screenMargin,
    paddingTop: 8,
    paddingBottom: SIZES.gap,
  },
});
