import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { use, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsConnected, useIsOnline } from '../../hooks/useIsOnline';
import { MembershipContext } from '../../hooks/useSession';
import { createThemedStyles, sizes, spacing, useTheme, type ColorName } from '../../theme';
import { Icon } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useRefreshControl } from './useRefreshControl';

interface ScreenProps {
  title?: string;
  /** The right side of the standard header: a `HeaderAction` or an `IconButton`. */
  headerRight?: ReactNode;
  /** Replaces the standard header's content; null removes the bar. */
  header?: ReactNode;
  /**
   * "scroll" pads and spaces `children` and keeps a focused field above the keyboard; "fixed" only fills the screen.
   */
  layout?: 'scroll' | 'fixed';
  background?: ColorName;
  /** A bottom bar for the primary action. It stays above the keyboard. */
  footer?: ReactNode;
  floatingButton?: ReactNode;
  onRefresh?(): Promise<unknown>;
  children: ReactNode;
}

export function HeaderAction({ label, onPress }: { label: string; onPress(): void }): ReactNode {
  return (
    <Touchable label={label} onPress={() => onPress()} style={useStyles().headerAction}>
      <Text variant="rowTitle" color="primary" maxFontSizeMultiplier={1.3} numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
}

function StackHeader({ title, headerRight }: Pick<ScreenProps, 'title' | 'headerRight'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  return (
    <>
      <Row style={[styles.headerSide, styles.occupiedSide]}>
        {navigation.canGoBack() && (
          <Touchable label={t('common.back')} onPress={() => navigation.goBack()} style={styles.headerAction}>
            <Icon name="arrow-left" color="primary" />
            <Text variant="label" color="primary" maxFontSizeMultiplier={1.3}>
              {t('common.back')}
            </Text>
          </Touchable>
        )}
      </Row>
      {title ? (
        <Text
          role="heading"
          variant="title"
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          style={styles.title}
        >
          {title}
        </Text>
      ) : null}
      <Row gap="none" justify="flex-end" style={[styles.headerSide, Boolean(headerRight) && styles.occupiedSide]}>
        {headerRight}
      </Row>
    </>
  );
}

function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasSavedContent = use(MembershipContext) !== undefined;
  const isOnline = useIsOnline();
  if (useIsConnected()) return null;
  const offlineKey = hasSavedContent ? 'common.offlineBanner' : 'common.offlineSignInBanner';
  const unreachableKey = hasSavedContent ? 'common.unreachableBanner' : 'common.unreachableSignInBanner';
  return (
    <Row role="status" style={styles.offlineBanner}>
      <Icon name="wifi-off" size={16} color="surface" />
      <Text variant="captionStrong" color="surface" maxFontSizeMultiplier={1.4}>
        {t(isOnline ? unreachableKey : offlineKey)}
      </Text>
    </Row>
  );
}

/** The frame of every screen: safe areas, header, offline banner, keyboard handling and footer. */
export function Screen(props: ScreenProps): ReactNode {
  const {
    title,
    headerRight,
    header,
    layout = 'scroll',
    background = 'background',
    footer,
    floatingButton,
    onRefresh,
    children,
  } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = use(BottomTabBarHeightContext) === undefined ? insets.bottom : 0;
  const contentInset = footer ? 0 : bottomInset;

  return (
    <View style={[styles.fill, { backgroundColor: colors[background] }]}>
      <View style={[{ paddingTop: insets.top }, header !== null && styles.headerBar]}>
        {header !== null && (
          <Row gap="none" style={styles.header}>
            {header ?? <StackHeader title={title} headerRight={headerRight} />}
          </Row>
        )}
      </View>
      <OfflineBanner />
      <View style={styles.fill}>
        {layout === 'fixed' ? (
          children
        ) : (
          <KeyboardAwareScrollView
            bottomOffset={footerHeight + spacing.xxl}
            extraKeyboardSpace={-bottomInset}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={styles.scrollContainer}
          >
            <Stack
              style={[
                styles.content,
                { paddingBottom: contentInset + (floatingButton ? sizes.fabClearance : spacing.xxl) },
              ]}
            >
              {children}
            </Stack>
          </KeyboardAwareScrollView>
        )}
        {floatingButton ? (
          <View style={[styles.floatingButton, { bottom: contentInset + spacing.lg }]}>{floatingButton}</View>
        ) : null}
      </View>
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <Stack
            gap="sm"
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}
          >
            {footer}
          </Stack>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  headerBar: { backgroundColor: colors.surface, borderBottomWidth: 1, borderBottomColor: colors.border },
  header: { minHeight: 56, paddingHorizontal: spacing.sm },
  title: { marginVertical: spacing.xs },
  headerSide: { flexGrow: 1, flexBasis: 0 },
  occupiedSide: { minWidth: 92 },
  headerAction: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
  offlineBanner: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm, backgroundColor: colors.text },
  scrollContainer: { flexGrow: 1 },
  content: { flexGrow: 1, padding: spacing.page },
  floatingButton: { position: 'absolute', right: spacing.lg },
  footer: { padding: spacing.md, backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.border },
}));
