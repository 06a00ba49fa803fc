import FileExclamationPoint from 'lucide-react-native/icons/file-exclamation-point';
import {observer} from 'mobx-react';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStores} from '../context';
import {EmptyState} from '../controls/empty_state';
import {Page} from './page';

const PageContent = observer(function PageContent({size}) {
  const {printer} = useStores();
  const {job, layout} = printer;
  if (printer.hasLayoutError) {
    return (
      <EmptyState
        icon={FileExclamationPoint}
        message="Couldn't preview the pages. You can still print."
        action={{title: 'Try again', onPress: () => printer.prepareJob()}}
      />
    );
  }
  if (!layout) {
    return <EmptyState isLoading message="Laying out the pages…" />;
  }
  const scale = Math.min(
    size.width / layout.pageWidth,
    size.height / layout.pageHeight,
  );
  return <Page job={job} layout={layout} scale={scale} />;
});

/** Shows the first page as large as fits, or why it cannot yet. */
export function PagePreview({style}) {
  const [size, setSize] = useState(null);
  return (
    <View style={style} onLayout={event => setSize(event.nativeEvent.layout)}>
      <View style={styles.content}>{size && <PageContent size={size} />}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
