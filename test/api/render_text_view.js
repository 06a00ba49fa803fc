import {render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {TextView} from '../../src/api/text_view';

const DEFAULT_PROPS = {
  font: {regular: 'Regular', bold: 'Bold', italic: 'Italic'},
  fontSize: 14,
  lineHeight: 22,
  tabWidth: 4,
  wordWrap: true,
  contentInsets: {top: 0, left: 0, bottom: 0, right: 0},
  colors: {text: '#000000', cursor: '#FF8800', selection: '#FFE4C2'},
  decorationStyles: [],
  colorScheme: 'light',
  isEditable: true,
  canUndo: false,
  canRedo: false,
  accessibilityLabel: 'Editor',
  onScroll() {},
};

/** Renders the device's text view. Returns its commands and the props that reach the native view. */
export function renderTextView(props) {
  const ref = createRef();
  render(<TextView ref={ref} {...DEFAULT_PROPS} {...props} />);
  const nativeProps = screen.UNSAFE_getByType('SHFEditorView').props;
  return {commands: ref.current, nativeProps};
}
