import {observer} from 'mobx-react';
import {useEffect, useRef} from 'react';
import {useWindowDimensions, View} from 'react-native';
import ActionSheet, {ScrollView} from 'react-native-actions-sheet';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {RADIUS, SCREEN_MARGIN} from '../../theme/metrics';
import {createStylesHook, useIsWide, useStores, useTheme} from '../context';

const WIDE_SHEET_WIDTH = 480;
const TOP_GAP = 8;
const BODY_GAP = 12;
const HANDLE_HEIGHT = 13;
const SPRING = {duration: 200, dampingRatio: 1};
const COMPACT_HEIGHT = 420;
const MINIMAL_HEIGHT = 260;

function useMaxHeight() {
  const {height} = useWindowDimensions();
  return height - useSafeAreaInsets().top - TOP_GAP - HANDLE_HEIGHT;
}

/** Classifies the height that the keyboard leaves to a sheet. Call it in an observer. */
export function useSheetSpace() {
  const height = useMaxHeight() - useStores().keyboard.height;
  return {
    isCompact: height < COMPACT_HEIGHT,
    isMinimal: height < MINIMAL_HEIGHT,
  };
}

/**
 * The bottom sheet of the panel `name`. It stays above the keyboard, and mounts
 * `children` only while it is on screen. `isTall` fixes its height.
 */
export const Sheet = observer(function Sheet({name, label, isTall, children}) {
  const styles = useStyles();
  const {colors, scheme} = useTheme();
  const {panels, keyboard} = useStores();
  const insets = useSafeAreaInsets();
  const {height} = useWindowDimensions();
  const maxHeight = useMaxHeight();
  const isWide = useIsWide();
  const isMotionReduced = useReducedMotion();
  const sheetRef = useRef(null);
  const isOpen = panels.isOpen(name);

  useEffect(() => {
    if (isOpen) {
      sheetRef.current.show();
    } else if (sheetRef.current.isOpen()) {
      sheetRef.current.hide();
    }
  }, [isOpen]);

  const handleClose = () => {
    // The panel can reopen while the sheet is still closing.
    if (panels.isOpen(name)) {
      sheetRef.current?.show();
    }
  };

  const tallHeight = Math.max(height * 0.8, 480 + keyboard.height);
  return (
    <ActionSheet
      ref={sheetRef}
      isModal={false}
      animated={!isMotionReduced}
      openAnimationConfig={SPRING}
      gestureEnabled
      keyboardHandlerEnabled={false}
      useBottomSafeAreaPadding={false}
      overlayColor={colors.backdrop}
      defaultOverlayOpacity={scheme === 'dark' ? 0.45 : 0.3}
      backdropProps={{accessible: false, focusable: false}}
      containerStyle={isWide ? styles.wideContainer : styles.container}
      indicatorStyle={styles.handle}
      onBeforeClose={() => panels.close(name)}
      onClose={() => setTimeout(handleClose)}>
      <View
        role="dialog"
        aria-label={label}
        aria-modal
        accessibilityViewIsModal
        onAccessibilityEscape={() => panels.close(name)}
        style={[
          {maxHeight, paddingBottom: Math.max(keyboard.height, insets.bottom)},
          isTall && {height: tallHeight},
        ]}>
        {children}
      </View>
    </ActionSheet>
  );
});

/**
 * The scrolling part of a sheet, between its header and any pinned footer.
 * With `reachesBottom`, its content scrolls under the home indicator.
 */
export const SheetBody = observer(function SheetBody({
  reachesBottom,
  contentContainerStyle,
  children,
  ...props
}) {
  const styles = useStyles();
  const {keyboard} = useStores();
  const insets = useSafeAreaInsets();
  const overlap = reachesBottom
    ? Math.max(insets.bottom - keyboard.height, 0)
    : 0;
  return (
    <ScrollView
      keyboardShouldPersistTaps="always"
      style={[styles.body, {marginBottom: -overlap}]}
      contentContainerStyle={[
        styles.bodyContent,
        {paddingBottom: BODY_GAP + overlap},
        contentContainerStyle,
      ]}
      {...props}>
      {children}
    </ScrollView>
  );
});

const useStyles = createStylesHook(({colors}) => {
  const container = {
    backgroundColor: colors.toolbarBackground,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  };
  return {
    container,
    wideContainer: {...container, width: WIDE_SHEET_WIDTH},
    handle: {
      backgroundColor: colors.border,
      height: 5,
      marginBottom: 0,
      marginTop: HANDLE_HEIGHT - 5,
      width: 36,
    },
    body: {flexGrow: 1, flexShrink: 1},
    bodyContent: {gap: BODY_GAP, paddingHorizontal: SCREEN_MARGIN},
  };
});
