import {useStores, useTheme} from '../context';

/** Opens the system's menu when `children` are tapped: see `Menu` in docs/platform.md. */
export function MenuButton({label, ...props}) {
  const {Menu} = useStores().platform;
  const {scheme} = useTheme();
  return <Menu accessibilityLabel={label} colorScheme={scheme} {...props} />;
}

/** Returns menu items for `choices`, `{[id]: {title}}`, with `currentId` checked. */
export function createChoiceItems(choices, currentId) {
  return Object.entries(choices).map(([id, {title}]) => ({
    id,
    title,
    isChecked: id === currentId,
  }));
}
