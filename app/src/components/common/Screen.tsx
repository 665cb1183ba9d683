import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, use, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  RefreshControl,
  ScrollView,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRefresh } from '@/hooks/common';
import { createThemedStyles, spacing } from '@/theme';
import { Fab, FAB_CLEARANCE, type FabProps } from './Fab';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

const BottomClearanceContext = createContext(0);

/** The padding that keeps scrolling content clear of the screen's edges, the home bar and the FAB. */
export function useContentPadding() {
  return {
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.screen + use(BottomClearanceContext),
  };
}

export interface ScreenLayoutProps extends ScreenHeaderProps {
  /** Fixed below the header: tabs, filters, a search field or a period stepper. */
  toolbar?: ReactNode;
  /** Fixed at the bottom, above the keyboard. */
  footer?: ReactNode;
  fab?: FabProps;
  children: ReactNode;
}

/** A header above an unpadded, non-scrolling body. */
export function Screen({
  toolbar,
  footer,
  fab,
  children,
  ...headerProps
}: ScreenLayoutProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isTab ? 0 : insets.bottom;
  const bodyInset = footer ? 0 : bottomInset;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={footer ? -bottomInset : 0}
      style={[styles.screen, { paddingTop: insets.top }]}
    >
      <ScreenHeader {...headerProps} isTab={isTab} />
      {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
      <View style={styles.body}>
        <BottomClearanceContext value={bodyInset + (fab ? FAB_CLEARANCE : 0)}>
          {children}
        </BottomClearanceContext>
        {fab && <Fab {...fab} bottomInset={bodyInset} />}
      </View>
      {footer ? (
        <View
          style={[styles.footer, { paddingBottom: spacing.md + bottomInset }]}
        >
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

interface ScrollBodyProps {
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

/** A padded scroll view that fills a `Screen` and spaces its children. */
export function ScrollBody({ onRefresh, children }: ScrollBodyProps) {
  const styles = useStyles();
  const refreshProps = useRefresh(onRefresh);
  const contentPadding = useContentPadding();
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
      contentContainerStyle={[styles.content, contentPadding]}
    >
      {children}
    </ScrollView>
  );
}

export function ScrollScreen({
  onRefresh,
  children,
  ...screenProps
}: ScreenLayoutProps & ScrollBodyProps) {
  return (
    <Screen {...screenProps}>
      <ScrollBody onRefresh={onRefresh}>{children}</ScrollBody>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  toolbar: {
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.screen,
  },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.screen,
    borderTopWidth: 1,
    borderTopColor: colors.outline,
    backgroundColor: colors.surface,
  },
}));
