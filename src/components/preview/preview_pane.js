import BookOpenText from 'lucide-react-native/icons/book-open-text';
import FileExclamationPoint from 'lucide-react-native/icons/file-exclamation-point';
import {observer} from 'mobx-react';
import {useState} from 'react';
import {View} from 'react-native';
import {isBlankOutline} from '../../text/markdown/outline';
import {createStylesHook, useIsWide, useStores} from '../context';
import {EmptyState} from '../controls/empty_state';
import {BlockList} from './block_list';

const MAX_BLOCK_WIDTH = 720;
const ROOMY_PANE_WIDTH = 500;

function getBlockWidth(paneWidth) {
  const margin = paneWidth >= ROOMY_PANE_WIDTH ? 40 : 20;
  return Math.min(paneWidth - 2 * margin, MAX_BLOCK_WIDTH);
}

const PreviewContent = observer(function PreviewContent({tab, paneWidth}) {
  const {editor, preview} = useStores();
  const isWide = useIsWide();
  const outline = preview.tab === tab ? preview.outline : null;
  const closePreview = () => tab.update({previewOpen: false});
  const startWriting = () => {
    if (!isWide) {
      closePreview();
    }
    editor.focus();
  };

  if (tab.isLarge) {
    return (
      <EmptyState
        icon={FileExclamationPoint}
        message="Files over 5 MB are too large to preview."
        action={{title: 'Close preview', onPress: closePreview}}
      />
    );
  }
  if (!outline) {
    return <EmptyState isLoading message="Preparing the preview…" />;
  }
  if (isBlankOutline(outline)) {
    return (
      <EmptyState
        icon={BookOpenText}
        message="What you write appears here, formatted."
        action={{title: 'Start writing', onPress: startWriting}}
      />
    );
  }
  return <BlockList outline={outline} blockWidth={getBlockWidth(paneWidth)} />;
});

export function PreviewPane({tab}) {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  return (
    <View
      role="region"
      aria-label="Markdown preview"
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={styles.pane}>
      {width > 0 && <PreviewContent tab={tab} paneWidth={width} />}
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  pane: {backgroundColor: colors.background, flex: 1},
}));
