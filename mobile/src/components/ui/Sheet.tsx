import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import { createContext, use, useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, spacing } from '../../theme';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';

interface SheetProps {
  title: string;
  isOpen: boolean;
  onClose(): void;
  children: ReactNode;
}

export const IsInSheetContext = createContext(false);

const TOP_GAP = 48;

function OpenSheet({ title, onClose, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  const closeSheet = useEffectEvent(onClose);

  // `BackHandler` calls the newest listener first, so resubscribing would take priority over a dialog above the sheet.
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeSheet();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <View role="dialog" aria-modal aria-label={title} style={StyleSheet.absoluteFill}>
      <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={styles.backdrop} />
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose
        keyboardBlurBehavior="restore"
        topInset={insets.top + TOP_GAP}
        onClose={onClose}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
      >
        <BottomSheetScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          <Row justify="space-between">
            <Text role="heading" variant="title" maxFontSizeMultiplier={1.6} style={styles.title}>
              {title}
            </Text>
            <IconButton icon="x" label={t('common.close')} color="textMuted" onPress={onClose} />
          </Row>
          <IsInSheetContext value>{children}</IsInSheetContext>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

// The library's handle and background have the accessibility role of a slider; these replacements have no role.
function SheetHandle(): ReactNode {
  return <View style={useStyles().handle} />;
}

function SheetBackground(): ReactNode {
  return <View style={useStyles().background} />;
}

/** A bottom sheet that fits its content. Its children render in a portal, outside the screen's own contexts. */
export function Sheet(props: SheetProps): ReactNode {
  const navigation = use(NavigationContext);
  const closeSheet = useEffectEvent(props.onClose);

  useEffect(() => {
    if (!props.isOpen) return undefined;
    // Unlike `Keyboard.dismiss`, this also dismisses a webview's keyboard.
    void KeyboardController.dismiss();
    // Closes on `blur`, because the portal would otherwise cover a screen that a link or a notification opens.
    return navigation?.addListener('blur', () => closeSheet());
  }, [props.isOpen, navigation]);

  if (!props.isOpen) return null;
  return (
    <Portal>
      <OpenSheet {...props} />
    </Portal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  background: {
    position: 'absolute',
    inset: 0,
    pointerEvents: 'none',
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    backgroundColor: colors.background,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: 2,
    backgroundColor: colors.connector,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.page },
  title: { marginLeft: spacing.xs, marginVertical: spacing.sm },
}));
