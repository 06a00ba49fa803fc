import {StyleSheet, Text, View} from 'react-native';
import {formatNumber} from '../../utils/numbers';
import {CODE_TEXT_STYLE} from '../controls/label';
import {getFirstPageText} from './first_page';

/** These match ios/Sheaf/Output/SHFPageRenderer.m. */
const CAPTION_HEIGHT = 24;
const CAPTION_FONT_SIZE = 9;
const LINE_HEIGHT_RATIO = 1.32;

const PAPER_COLOR = '#FFFFFF';
const INK_COLOR = '#000000';

function PrintedText({job, style, ...props}) {
  return (
    <Text
      allowFontScaling={false}
      {...props}
      style={[styles.text, {fontFamily: job.fontName}, style]}
    />
  );
}

function Caption({job, text}) {
  return (
    <PrintedText
      job={job}
      numberOfLines={1}
      ellipsizeMode="middle"
      style={styles.caption}>
      {text}
    </PrintedText>
  );
}

/** The first page of `job`. It is laid out at full size, so lines wrap as on paper. */
export function Page({job, layout, scale}) {
  const {pageWidth, pageHeight, pageCount, margin} = layout;
  const lineHeight = job.fontSize * LINE_HEIGHT_RATIO;
  const rowCount = Math.floor((pageHeight - 2 * margin) / lineHeight);
  const footer = `Page 1 of ${pageCount}`;
  const label = [
    `First page of ${formatNumber(pageCount)}`,
    job.hasHeader && `Header: ${job.title}`,
    job.hasFooter && `Footer: ${footer}`,
  ];
  const frameSize = {width: pageWidth * scale, height: pageHeight * scale};
  const pageLayout = {
    width: pageWidth,
    height: pageHeight,
    paddingHorizontal: margin,
    paddingVertical: margin - CAPTION_HEIGHT,
    transform: [{scale}],
  };
  return (
    <View
      accessible
      role="img"
      aria-label={label.filter(Boolean).join('. ')}
      accessibilityIgnoresInvertColors
      style={[styles.frame, frameSize]}>
      <View style={styles.clip}>
        <View style={[styles.page, pageLayout]}>
          <View style={styles.header}>
            {job.hasHeader && <Caption job={job} text={job.title} />}
          </View>
          <View style={[styles.body, {maxHeight: rowCount * lineHeight}]}>
            <PrintedText job={job} style={{fontSize: job.fontSize, lineHeight}}>
              {getFirstPageText(job, rowCount)}
            </PrintedText>
          </View>
          <View style={styles.footer}>
            {job.hasFooter && <Caption job={job} text={footer} />}
          </View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    backgroundColor: PAPER_COLOR,
    boxShadow: '0 0 1px rgba(0, 0, 0, 0.3), 0 4px 14px rgba(0, 0, 0, 0.12)',
  },
  clip: {flex: 1, overflow: 'hidden'},
  page: {position: 'absolute', transformOrigin: 'top left'},
  header: {height: CAPTION_HEIGHT},
  body: {overflow: 'hidden'},
  footer: {
    height: CAPTION_HEIGHT,
    justifyContent: 'flex-end',
    marginTop: 'auto',
  },
  text: {...CODE_TEXT_STYLE, color: INK_COLOR},
  caption: {fontSize: CAPTION_FONT_SIZE, textAlign: 'center'},
});
