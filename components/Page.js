import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useRef } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OfflineBanner } from './OfflineBanner';
import { PageHeader } from './PageHeader';
import { PageScrollContext } from './pageScroll';
import { colors, MAX_PAGE_WIDTH, space } from './theme';
import { PageToastHost } from './ToastHost';

/**
 * The frame of every screen: safe areas, the offline banner, toasts, room for the keyboard, and a header if it has a `title`.
 * `action` is the header's `{ icon, label, onPress }`; `footer` stays in view. Pass `scrolls={false}` around a list.
 */
export function Page({ title, action, footer, scrolls = true, scrollRef, children }) {
  const insets = useSafeAreaInsets();
  const isAboveTabs = use(BottomTabBarHeightContext) !== undefined;
  const ownScrollRef = useRef(null);
  const scroller = scrollRef ?? ownScrollRef;
  return (
    <View style={[styles.canvas, { paddingBottom: isAboveTabs ? 0 : insets.bottom }]}>
      <KeyboardAvoidingView behavior="padding" style={[styles.column, { paddingTop: insets.top }]}>
        <OfflineBanner />
        {Boolean(title) && <PageHeader title={title} action={action} />}
        <View style={styles.body}>
          {scrolls ? (
            <ScrollView
              ref={scroller}
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.scrolled}
            >
              <PageScrollContext value={scroller}>{children}</PageScrollContext>
            </ScrollView>
          ) : (
            <View style={styles.fixed}>{children}</View>
          )}
          <PageToastHost />
        </View>
        {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, backgroundColor: colors.canvas },
  column: { flex: 1, width: '100%', maxWidth: MAX_PAGE_WIDTH, alignSelf: 'center' },
  body: { flex: 1 },
  scrolled: { flexGrow: 1, gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.lg },
  fixed: { flex: 1, gap: space.sm, paddingHorizontal: space.lg },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: space.md },
});
