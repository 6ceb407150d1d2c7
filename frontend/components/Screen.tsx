// The frame of every screen: safe areas, a readable scrolling column, a fixed header and a pinned footer.
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode, type Ref } from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { makeStyles, useTheme } from '../hooks/useTheme';

interface Props {
  children: ReactNode;
  /** Fixed above the content. In the stacked layout it would fill the window, so it scrolls. */
  header?: ReactNode;
  /** Stays in reach at the foot, above the keyboard. */
  footer?: ReactNode;
  /** A form's column rather than a page's. */
  narrow?: boolean;
  /** On the card's colour rather than the page's. */
  plain?: boolean;
  scrollRef?: Ref<ScrollView>;
  contentStyle?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Screen({
  children,
  header,
  footer,
  narrow = false,
  plain,
  scrollRef,
  contentStyle,
  testID,
}: Props) {
  const { wide, stackedLayout } = useTheme();
  const styles = useStyles(narrow);
  const underTabBar = useContext(BottomTabBarHeightContext) !== undefined && !wide;
  return (
    <SafeAreaView
      role="main"
      testID={testID}
      edges={underTabBar ? ['top', 'left', 'right'] : undefined}
      style={[styles.page, plain && styles.plain]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header && !stackedLayout && <View style={[styles.column, styles.header]}>{header}</View>}
        <ScrollView
          ref={scrollRef}
          // A page with nothing to press must still scroll from the keyboard.
          tabIndex={Platform.OS === 'web' ? 0 : undefined}
          keyboardShouldPersistTaps="handled"
          // The iOS number pads have no key that closes them.
          keyboardDismissMode="interactive"
          style={styles.scroll}
          contentContainerStyle={[
            styles.column,
            styles.content,
            (!header || stackedLayout) && styles.headless,
            underTabBar && styles.aboveTabBar,
            contentStyle,
          ]}
        >
          {stackedLayout && header}
          {children}
        </ScrollView>
        {footer && <View style={[styles.column, styles.footer]}>{footer}</View>}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const useStyles = makeStyles(({ colors, size, space, wide }, narrow: boolean) => ({
  page: { flex: 1, backgroundColor: colors.page },
  plain: { backgroundColor: colors.card },
  fill: { flex: 1 },
  scroll: { flex: 1, outlineOffset: -size.focusRing },
  column: {
    width: '100%',
    maxWidth: narrow ? size.narrowColumn : size.column,
    alignSelf: 'center',
    gap: space.between,
    paddingHorizontal: space.lg,
  },
  header: { paddingTop: wide ? space.xxl : space.md, paddingBottom: space.sm },
  content: { flexGrow: 1, paddingTop: space.sm, paddingBottom: space.xxl },
  headless: { paddingTop: wide ? space.xxl : space.lg },
  aboveTabBar: { paddingBottom: size.tabBar + 2 * space.xxxl },
  footer: { paddingTop: space.between, paddingBottom: wide ? space.xxl : space.lg },
}));
