import { useIsFocused, type Href } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { use, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  RefreshControl,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStableCallback } from '../platform/stable-callback.ts';
import { useAndroidBackButton } from './back-button.ts';
import { IconButton } from './Button.tsx';
import { FormScrollView } from './FormScrollView.tsx';
import { goBack } from './navigation.ts';
import { ScreenBannerContext, ScreenLayoutContext } from './screen-context.ts';
import { ScreenHeader } from './ScreenHeader.tsx';
import { createStylesHook, useTheme } from './theme.ts';
import { showErrorToast } from './toast.ts';
import { sizes, spacing } from './tokens.ts';

interface ScreenProps {
  title?: string;
  /** `tab` has a large title, `stack` a Back button, `modal` a Close button, `bare` no header. */
  variant?: 'tab' | 'stack' | 'modal' | 'bare';
  /** Where Back leads when there is no history. Defaults to Home. */
  backHref?: Href;
  /** Replaces the navigation of the Back or Close button, and of Android's back button. */
  onBack?: () => void;
  actions?: ReactNode;
  /** Set to false when the content scrolls itself, as ScreenList and PosterGrid do. */
  isScrollable?: boolean;
  /** Allows more columns on a wide window. Tabs are wide by default. */
  isWide?: boolean;
  /** Adds pull-to-refresh, and a Refresh button as its visible equivalent. */
  onRefresh?: () => Promise<unknown>;
  /** Drawn edge to edge behind the header and the top of the content, and scrolls with it. */
  backdrop?: ReactNode;
  /** Pinned below the content, and above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** A backdrop is dark at its top edge in both themes. */
function BackdropStatusBar(): ReactElement | null {
  return useIsFocused() ? <StatusBar style="light" /> : null;
}

export function Screen({
  title,
  variant = 'stack',
  backHref,
  onBack,
  actions,
  isScrollable = true,
  isWide = variant === 'tab',
  onRefresh,
  backdrop,
  footer,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { width: windowWidth } = useWindowDimensions();
  const banner = use(ScreenBannerContext);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const [isScrolled, setIsScrolled] = useState(false);
  useAndroidBackButton(onBack);

  const refreshContent = useStableCallback(() => {
    setIsRefreshing(true);
    void onRefresh?.()
      .catch(showErrorToast)
      .finally(() => setIsRefreshing(false));
  });

  const availableWidth = windowWidth - 2 * (sizes.gutter + Math.max(insets.left, insets.right));
  const contentWidth = Math.min(availableWidth, isWide ? sizes.wideContent : sizes.regularContent);
  const paddingHorizontal = (windowWidth - contentWidth) / 2;
  // The tab bar already covers the bottom inset.
  const bottomInset = variant === 'tab' ? 0 : insets.bottom;
  const paddingBottom = spacing.xxl + (footer ? 0 : bottomInset);
  const canRefresh = onRefresh !== undefined;
  // Memoised, because every list and shelf of the screen renders again when it changes.
  const layout = useMemo(() => {
    const refreshControl = canRefresh ? (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={refreshContent}
        tintColor={colors.accentGraphic}
        colors={[colors.accentGraphic]}
        progressBackgroundColor={colors.surfaceRaised}
      />
    ) : undefined;
    return { contentWidth, contentPadding: { paddingHorizontal, paddingBottom }, refreshControl };
  }, [
    contentWidth,
    paddingHorizontal,
    paddingBottom,
    canRefresh,
    isRefreshing,
    refreshContent,
    colors,
  ]);
  const hasBackdrop = Boolean(backdrop);
  const isOverBackdrop = hasBackdrop && !isScrolled;
  // An iOS scroll view can avoid the keyboard itself, and then also reveals the focused field.
  const hasNativeKeyboardInsets = Platform.OS === 'ios' && isScrollable && !footer;

  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      enabled={!hasNativeKeyboardInsets}
      style={styles.screen}
    >
      <View
        style={[
          hasBackdrop && styles.floatingHeader,
          !isOverBackdrop && styles.opaqueHeader,
          { paddingTop: insets.top, paddingHorizontal },
        ]}
      >
        {variant !== 'bare' && (
          <ScreenHeader
            variant={variant}
            title={title}
            isHeading={!hasBackdrop}
            isOverBackdrop={isOverBackdrop}
            onBack={onBack ?? (() => goBack(backHref))}
            actions={
              <>
                {onRefresh && (
                  <IconButton
                    label="Refresh"
                    icon="refresh-cw"
                    isBusy={isRefreshing}
                    onPress={refreshContent}
                  />
                )}
                {actions}
              </>
            }
          />
        )}
        {banner}
        {isOverBackdrop && <BackdropStatusBar />}
      </View>
      <ScreenLayoutContext value={layout}>
        {isScrollable ? (
          <FormScrollView
            automaticallyAdjustKeyboardInsets={hasNativeKeyboardInsets}
            refreshControl={layout.refreshControl}
            onScroll={
              hasBackdrop
                ? (event) => setIsScrolled(event.nativeEvent.contentOffset.y > sizes.header)
                : undefined
            }
            contentContainerStyle={[styles.scrollContent, layout.contentPadding]}
          >
            {hasBackdrop && <View style={styles.backdrop}>{backdrop}</View>}
            {children}
          </FormScrollView>
        ) : (
          <View style={[styles.fixedContent, { paddingHorizontal }]}>{children}</View>
        )}
      </ScreenLayoutContext>
      {footer ? (
        <View
          style={[styles.footer, { paddingHorizontal, paddingBottom: spacing.md + bottomInset }]}
        >
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  floatingHeader: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  opaqueHeader: { backgroundColor: colors.background },
  backdrop: { position: 'absolute', top: 0, left: 0, right: 0 },
  scrollContent: { flexGrow: 1, gap: spacing.xl, paddingTop: spacing.sm },
  fixedContent: { flex: 1, gap: spacing.md, paddingTop: spacing.xs },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
