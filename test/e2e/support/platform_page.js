import {createRoot} from 'react-dom/client';
import {StyleSheet, Text} from 'react-native';
import {useAnimatedScrollHandler} from 'react-native-reanimated';
import {createPlatform} from '../../../dev/platform';

const EVENT_NAMES = [
  'Ready',
  'Load',
  'Change',
  'Reject',
  'Flush',
  'Text',
  'Selection',
  'Geometry',
  'Command',
  'Focus',
];

const DEFAULT_PROPS = {
  font: {
    regular: 'JetBrainsMono-Regular',
    bold: 'JetBrainsMono-Bold',
    italic: 'JetBrainsMono-Italic',
  },
  fontSize: 14,
  lineHeight: 22,
  tabWidth: 4,
  wordWrap: true,
  contentInsets: {top: 12, left: 40, bottom: 12, right: 16},
  colors: {text: '#1B222C', cursor: '#FF8800', selection: '#FFE4C2'},
  decorationStyles: [{color: '#FF0000', isBold: true}, {color: '#0000FF'}],
  colorScheme: 'light',
  isEditable: true,
  canUndo: true,
  canRedo: true,
  accessibilityLabel: 'Editor',
};

const MENU_ITEMS = [
  {id: 'new', title: 'New'},
  {id: 'save', title: 'Save', isDisabled: true},
  {
    id: 'section',
    isInline: true,
    items: [
      {
        id: 'language',
        title: 'Language',
        items: [{id: 'json', title: 'JSON', isChecked: true}],
      },
    ],
  },
];

/** The fakes without the app. Tests reach them through `window.harness`. */
const harness = {
  events: [],
  recordEvent(name, payload) {
    harness.events.push({name, ...payload});
  },
};

const eventHandlers = Object.fromEntries(
  EVENT_NAMES.map(name => [
    `onEditor${name}`,
    payload => harness.recordEvent(name, payload),
  ]),
);

function PlatformPage({platform: {Menu, TextView}, textViewProps}) {
  const handleScroll = useAnimatedScrollHandler(({contentOffset}) => {
    harness.recordEvent('Scroll', contentOffset);
  });
  return (
    <>
      <Menu
        items={MENU_ITEMS}
        accessibilityLabel="Options"
        onSelect={id => harness.recordEvent('Select', {id})}>
        <Text>Options</Text>
      </Menu>
      <TextView
        ref={textView => {
          harness.textView = textView;
        }}
        style={styles.textView}
        onScroll={handleScroll}
        {...DEFAULT_PROPS}
        {...eventHandlers}
        {...textViewProps}
      />
    </>
  );
}

const styles = StyleSheet.create({textView: {flex: 1}});

window.harness = harness;
createPlatform().then(platform => {
  const root = createRoot(document.getElementById('root'));
  harness.platform = platform;
  harness.render = textViewProps =>
    root.render(
      <PlatformPage platform={platform} textViewProps={textViewProps} />,
    );
  harness.render({});
});
