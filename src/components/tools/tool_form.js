import {observer} from 'mobx-react';
import {useEffect, useRef, useState} from 'react';
import {View} from 'react-native';
import {AFFIX_TOOL_ID} from '../../text/tools/catalog';
import {SCREEN_MARGIN} from '../../theme/metrics';
import {createStylesHook, useStores} from '../context';
import {SheetBody, useSheetSpace} from '../sheets/sheet';
import {SheetHeader} from '../sheets/sheet_header';
import {AFFIX_FORM_PARTS} from './affix_form';
import {ApplyButton, CompactApplyButton} from './apply_button';
import {PreviewCard} from './preview_card';
import {STANDARD_FORM_PARTS} from './standard_form';

const CLOCK_INTERVAL_MS = 1000;
const PREVIEW_CHILD_INDEXES = [1];

/**
 * A form is `Inputs`, the preview and `Options`. The preview sticks to the top
 * while the options scroll, and the button moves to the header in a compact sheet.
 */
export const ToolForm = observer(function ToolForm({subtitle, form}) {
  const styles = useStyles();
  const {tools} = useStores();
  const {isCompact, isMinimal} = useSheetSpace();
  const bodyRef = useRef(null);
  const isOptionFocused = useRef(false);
  const [bodyHeight, setBodyHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const isScrollable = contentHeight > bodyHeight + 1;
  const {tool} = form;
  const {Inputs, Options} =
    tool.id === AFFIX_TOOL_ID ? AFFIX_FORM_PARTS : STANDARD_FORM_PARTS;

  useEffect(() => {
    if (!tool.showsTime) {
      return undefined;
    }
    const timer = setInterval(() => tools.updateTime(), CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [tool, tools]);

  const revealInputs = () => bodyRef.current?.scrollTo({y: 0, animated: false});
  // An option that takes typing is the last row, which the keyboard can cover.
  const revealFocusedOption = () =>
    isOptionFocused.current && bodyRef.current.scrollToEnd({animated: false});
  const handleOptionFocus = isFocused => {
    isOptionFocused.current = isFocused;
    revealFocusedOption();
  };

  return (
    <>
      <SheetHeader
        title={tool.title}
        subtitle={subtitle}
        isCompact={isCompact}
        action={isCompact && <CompactApplyButton form={form} />}
        onBack={() => tools.open()}
        onClose={() => tools.close()}
      />
      <SheetBody
        ref={bodyRef}
        stickyHeaderIndices={PREVIEW_CHILD_INDEXES}
        reachesBottom={isCompact}
        contentContainerStyle={[
          styles.content,
          !isCompact && styles.contentAboveFooter,
          isMinimal && styles.minimalContent,
        ]}
        onLayout={event => {
          setBodyHeight(event.nativeEvent.layout.height);
          revealFocusedOption();
        }}
        onContentSizeChange={(_, height) => {
          setContentHeight(height);
          revealFocusedOption();
        }}>
        <View style={styles.group}>
          <Inputs form={form} isCompact={isCompact} onFocus={revealInputs} />
        </View>
        <View style={[styles.preview, isCompact && styles.compactPreview]}>
          <PreviewCard
            form={form}
            isMinimal={isMinimal}
            showsReason={isCompact}
          />
        </View>
        <View style={styles.group}>
          <Options
            form={form}
            isCompact={isCompact}
            onFocusChange={handleOptionFocus}
          />
        </View>
      </SheetBody>
      {!isCompact && (
        <View style={[styles.footer, isScrollable && styles.dividedFooter]}>
          <ApplyButton form={form} />
        </View>
      )}
    </>
  );
});

const useStyles = createStylesHook(({colors}) => ({
  content: {gap: 0},
  contentAboveFooter: {paddingBottom: 4},
  minimalContent: {paddingBottom: 0},
  group: {gap: 12},
  preview: {backgroundColor: colors.toolbarBackground, paddingVertical: 12},
  compactPreview: {paddingVertical: 6},
  footer: {
    borderTopColor: 'transparent',
    borderTopWidth: 1,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 8,
  },
  dividedFooter: {borderTopColor: colors.border},
}));
