function isSubmenu(item) {
  return item.items !== undefined && !item.isInline;
}

function listLeafItems(items) {
  return items.flatMap(item => (item.items ? listLeafItems(item.items) : item));
}

function convertLeafItem(item) {
  return {
    id: item.id,
    title: item.title,
    image: item.systemImage,
    state: item.isChecked ? 'on' : 'off',
    attributes: {
      disabled: Boolean(item.isDisabled),
      destructive: Boolean(item.isDestructive),
    },
  };
}

function convertSubmenu(submenu) {
  const subactions = listLeafItems(submenu.items).map(convertLeafItem);
  // The library cannot disable a submenu, and shows an empty one as an enabled item.
  if (subactions.length === 0 || submenu.isDisabled) {
    return convertLeafItem({...submenu, isDisabled: true});
  }
  const {id, title, systemImage} = submenu;
  return {id, title, image: systemImage, subactions};
}

/** Splits `section` around its submenus, which move to the top level. */
function convertSection(section) {
  const actions = [];
  for (const item of section.items) {
    if (isSubmenu(item)) {
      actions.push(convertSubmenu(item));
      continue;
    }
    if (!actions.at(-1)?.displayInline) {
      actions.push({
        id: `${section.id}:${actions.length}`,
        title: actions.length === 0 ? (section.title ?? '') : '',
        displayInline: true,
        subactions: [],
      });
    }
    const {subactions} = actions.at(-1);
    subactions.push(...listLeafItems([item]).map(convertLeafItem));
  }
  return actions;
}

/** Converts menu items to the actions of @react-native-menu/menu, which drops all below the second level. */
export function createMenuActions(items) {
  return items.flatMap(item => {
    if (!item.items) {
      return convertLeafItem(item);
    }
    return item.isInline ? convertSection(item) : convertSubmenu(item);
  });
}
