import {useEffect, useRef, useState} from 'react';
import {Pressable} from 'react-native';
import {showOverlay} from './overlay';

const MENU_WIDTH = 250;
const MARGIN = 8;

/** Opens towards the larger side of the window, as iOS does. */
function getPopupStyle(anchor) {
  const left = Math.max(
    MARGIN,
    Math.min(anchor.left, innerWidth - MENU_WIDTH - MARGIN),
  );
  const isBelow = anchor.top < innerHeight - anchor.bottom;
  const offset = MARGIN + (isBelow ? anchor.bottom : innerHeight - anchor.top);
  return {
    left,
    width: MENU_WIDTH,
    [isBelow ? 'top' : 'bottom']: offset,
    maxHeight: innerHeight - offset - MARGIN,
  };
}

function MenuItems({items, onActivate}) {
  return items.map((item, index) =>
    item.isInline ? (
      <div key={index} role="group" aria-label={item.title}>
        {item.title ? <h2>{item.title}</h2> : null}
        <MenuItems items={item.items} onActivate={onActivate} />
      </div>
    ) : (
      <button
        key={index}
        role="menuitem"
        className={item.isDestructive ? 'destructive' : undefined}
        aria-label={item.title}
        aria-current={item.isChecked}
        aria-haspopup={item.items ? 'menu' : undefined}
        disabled={item.isDisabled}
        onClick={() => onActivate(item)}>
        {item.title}
      </button>
    ),
  );
}

/** Takes no focus: on the device, a menu leaves the keyboard up. */
function MenuPopup({items, anchor, colorScheme, onClose}) {
  const [submenu, setSubmenu] = useState(null);

  useEffect(() => {
    function handleKeyDown(event) {
      if (event.key === 'Escape') {
        event.stopPropagation();
        onClose(null);
      }
    }
    window.addEventListener('keydown', handleKeyDown, true);
    return () => window.removeEventListener('keydown', handleKeyDown, true);
  }, [onClose]);

  return (
    <>
      <div className="menu-backdrop" onClick={() => onClose(null)} />
      <div role="menu" style={{...getPopupStyle(anchor), colorScheme}}>
        {submenu ? <h2>{submenu.title}</h2> : null}
        <MenuItems
          items={submenu?.items ?? items}
          onActivate={item => (item.items ? setSubmenu(item) : onClose(item))}
        />
      </div>
    </>
  );
}

export function Menu({
  items,
  onSelect,
  accessibilityLabel,
  colorScheme,
  style,
  children,
}) {
  const buttonRef = useRef(null);

  async function openMenu() {
    const anchor = buttonRef.current.getBoundingClientRect();
    const item = await showOverlay(close => (
      <MenuPopup
        items={items}
        anchor={anchor}
        colorScheme={colorScheme}
        onClose={close}
      />
    ));
    if (item) {
      onSelect(item.id);
    }
  }

  return (
    <Pressable
      ref={buttonRef}
      role="button"
      aria-label={accessibilityLabel}
      aria-haspopup="menu"
      style={style}
      onPress={openMenu}>
      {children}
    </Pressable>
  );
}
