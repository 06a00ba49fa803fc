import {MenuView} from '@react-native-menu/menu';
import {createMenuActions} from './menu_actions';

export function Menu({
  items,
  onSelect,
  accessibilityLabel,
  colorScheme,
  style,
  children,
}) {
  return (
    <MenuView
      accessible
      accessibilityRole="button"
      accessibilityLabel={accessibilityLabel}
      actions={createMenuActions(items)}
      onPressAction={({nativeEvent}) => onSelect(nativeEvent.event)}
      preferredMenuElementOrder="fixed"
      themeVariant={colorScheme}
      style={style}>
      {children}
    </MenuView>
  );
}
