import {observer} from 'mobx-react';
import {useEffect, useMemo, useRef} from 'react';
import {StyleSheet} from 'react-native';
import {getDecorationStyles} from '../../theme/decoration_styles';
import {FONTS, getLineHeight} from '../../theme/fonts';
import {useStores, useTheme} from '../context';

const TOP_MARGIN = 12;
/** Lets the last line scroll clear of a toast. */
const BOTTOM_MARGIN = 80;

/** Connects the platform's text view to the stores. */
export const TextSurface = observer(function TextSurface({
  leftMargin,
  rightMargin,
  onScroll,
}) {
  const {commands, editor, platform, settings, workspace} = useStores();
  const theme = useTheme();
  const viewRef = useRef(null);
  const {fontFamily, fontSize, tabWidth, wordWrap} = settings.values;
  const isEditable = editor.viewTab?.isEditable ?? false;
  const shouldFocus =
    editor.isFocusRequested &&
    isEditable &&
    editor.viewTab === workspace.activeTab;

  useEffect(() => () => editor.detachView(), [editor]);

  // A read-only view refuses focus, so the request waits for `isEditable`.
  useEffect(() => {
    if (shouldFocus) {
      editor.applyFocusRequest();
    }
  }, [editor, shouldFocus]);

  const font = useMemo(() => {
    const {regular, bold, italic} = FONTS[fontFamily];
    return {regular, bold, italic};
  }, [fontFamily]);
  const themeProps = useMemo(() => {
    const {text, accent, selection} = theme.colors;
    return {
      colors: {text, cursor: accent, selection},
      decorationStyles: getDecorationStyles(theme),
      colorScheme: theme.scheme,
    };
  }, [theme]);
  const contentInsets = useMemo(
    () => ({
      top: TOP_MARGIN,
      left: leftMargin,
      bottom: BOTTOM_MARGIN,
      right: rightMargin,
    }),
    [leftMargin, rightMargin],
  );

  return (
    <platform.TextView
      ref={viewRef}
      accessibilityLabel="Editor"
      style={styles.view}
      font={font}
      fontSize={fontSize}
      lineHeight={getLineHeight(fontSize)}
      tabWidth={tabWidth}
      wordWrap={wordWrap || !platform.isDesktop}
      contentInsets={contentInsets}
      isEditable={isEditable}
      canUndo={commands.isEnabled('undo')}
      canRedo={commands.isEnabled('redo')}
      {...themeProps}
      {...editor.eventHandlers}
      onEditorReady={() => editor.attachView(viewRef.current)}
      onEditorCommand={({commandName}) => commands.run(commandName)}
      onScroll={onScroll}
    />
  );
});

const styles = StyleSheet.create({view: {flex: 1}});
