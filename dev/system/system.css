/* The look of iOS's own menus, alerts and sheets. */
:root {
  color-scheme: light dark;
}

.system {
  --label: light-dark(#000, #fff);
  --secondary-label: light-dark(#6c6c70, #98989f);
  --tint: light-dark(#007aff, #0a84ff);
  --red: light-dark(#ff3b30, #ff453a);
  --separator: light-dark(#3c3c4333, #ffffff26);
  --highlight: light-dark(#0000000f, #ffffff14);
  --grouped-background: light-dark(#f2f2f7, #1c1c1e);
  --cell-background: light-dark(#fff, #2c2c2e);
  --material: light-dark(#f7f7f8, #2c2c2e);
  color: var(--label);
  font:
    17px/22px -apple-system,
    BlinkMacSystemFont,
    'Segoe UI',
    sans-serif;
  letter-spacing: -0.02em;
  text-rendering: geometricPrecision;
  user-select: none;

  * {
    box-sizing: border-box;
  }
  button,
  a {
    padding: 0;
    border: 0;
    background: none;
    color: inherit;
    font: inherit;
    letter-spacing: inherit;
    text-decoration: none;
    cursor: pointer;
  }
  button:disabled {
    opacity: 0.35;
    cursor: default;
  }
  h1 {
    margin: 0;
    font-size: 17px;
    font-weight: 600;
  }
  h2 {
    margin: 20px 16px 6px;
    color: var(--secondary-label);
    font-size: 13px;
    font-weight: 400;
    overflow-wrap: anywhere;
  }
  dialog {
    padding: 0;
    border: 0;
    outline: none;
    color: inherit;
  }
  dialog::backdrop {
    background: #0005;
  }
  .primary,
  .cancel {
    font-weight: 600;
  }
  .group {
    overflow: hidden;
    border-radius: 10px;
    background: var(--cell-background);
  }
  .row {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 12px;
    width: 100%;
    min-height: 44px;
    padding: 0 16px;
    text-align: left;
    .title {
      flex: 1;
      overflow: hidden;
      text-overflow: ellipsis;
      white-space: nowrap;
    }
    .detail {
      color: var(--secondary-label);
      font-size: 15px;
    }
    &:is([aria-pressed], [aria-checked])::after {
      content: '✓' / '';
      color: var(--tint);
      visibility: hidden;
    }
    &:is([aria-pressed='true'], [aria-checked='true'])::after {
      visibility: visible;
    }
  }
  .row + .row {
    border-top: 1px solid var(--separator);
  }
  :is(.row, .buttons button, [role='menuitem']):not(:disabled):is(
      :hover,
      :active
    ) {
    background: var(--highlight);
  }

  .sheet {
    display: flex;
    flex-direction: column;
    width: min(100%, 560px);
    max-width: none;
    height: min(100% - 56px, 640px);
    max-height: none;
    border-radius: 12px;
    background: var(--grouped-background);
    @media (width < 700px) {
      width: 100%;
      height: calc(100% - 56px);
      margin-bottom: 0;
      border-radius: 12px 12px 0 0;
    }
    header {
      display: grid;
      flex: none;
      grid-template-columns: 1fr auto 1fr;
      align-items: center;
      height: 56px;
      padding: 0 16px;
      button {
        height: 44px;
        color: var(--tint);
        justify-self: end;
      }
      button:first-child {
        justify-self: start;
      }
    }
    .content {
      overflow: auto;
      padding: 0 16px 32px;
    }
    .empty {
      margin-top: 120px;
      color: var(--secondary-label);
      text-align: center;
    }
  }

  .page {
    position: relative;
    display: flex;
    flex-direction: column;
    margin: 0 auto 24px;
    background: #fff;
    color: #000;
    letter-spacing: 0;
    zoom: 0.48;
    content-visibility: auto;
    pre {
      flex: 1;
      margin: 0;
      font: inherit;
      font-variant-ligatures: none;
    }
    /* The header and the footer lie in the margins, as on the device. */
    small {
      position: absolute;
      inset: auto 0 20px;
      font: inherit;
      text-align: center;
    }
    small:first-child {
      inset: 20px 0 auto;
    }
  }

  .alert {
    bottom: var(--keyboard-height, 0);
    width: 270px;
    padding-top: 19px;
    border-radius: 14px;
    background: var(--material);
    text-align: center;
    overflow-wrap: anywhere;
    h1,
    p {
      margin: 0 16px;
    }
    p {
      margin-top: 3px;
      font-size: 13px;
      line-height: 18px;
      white-space: pre-line;
    }
    input {
      width: 238px;
      height: 32px;
      margin-top: 14px;
      padding: 0 7px;
      border: 1px solid var(--separator);
      border-radius: 7px;
      background: light-dark(#fff, #1c1c1e);
      font: inherit;
      font-size: 13px;
    }
    .buttons {
      display: grid;
      margin-top: 19px;
      color: var(--tint);
    }
    .buttons button {
      min-height: 44px;
      border-top: 1px solid var(--separator);
    }
    .horizontal {
      grid-template-columns: 1fr 1fr;
    }
    .horizontal button + button {
      border-left: 1px solid var(--separator);
    }
  }

  .menu-backdrop {
    position: fixed;
    inset: 0;
    z-index: 100001;
  }
  [role='menu'] {
    position: fixed;
    z-index: 100001;
    overflow: auto;
    border-radius: 13px;
    background: var(--material);
    box-shadow: 0 8px 48px #0004;
    color: var(--label);
    h2 {
      margin: 0;
      padding: 6px 16px;
    }
    * + [role='menuitem'] {
      border-top: 1px solid var(--separator);
    }
    * + [role='group'],
    [role='group'] + [role='menuitem'] {
      border-top: 8px solid light-dark(#00000014, #00000040);
    }
  }
  [role='menuitem'] {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 8px;
    width: 100%;
    min-height: 44px;
    padding: 8px 16px;
    text-align: left;
    overflow-wrap: anywhere;
    &[aria-current='true']::after {
      content: '✓';
    }
    &[aria-haspopup]::after {
      content: '›';
    }
  }
  .destructive {
    color: var(--red);
  }

  &.keyboard {
    position: fixed;
    inset: auto 0 0;
    z-index: 100000;
    display: grid;
    place-items: center;
    height: var(--keyboard-height, 0);
    overflow: hidden;
    background: light-dark(#d1d4da, #2b2b2d);
    color: var(--secondary-label);
    font-size: 15px;
  }

  &.controls {
    max-width: 480px;
    margin: 32px auto;
    padding: 0 16px;
    background: var(--grouped-background);
  }
}

@media print {
  @page {
    size: A4;
    margin: 0;
  }
  :root,
  :root body {
    height: auto;
    overflow: visible;
    color-scheme: light !important;
  }
  body > #root,
  .system .sheet header,
  .system dialog::backdrop {
    display: none;
  }
  .system .sheet {
    position: absolute;
    display: block;
    width: auto;
    height: auto;
    margin: 0;
    overflow: visible;
    background: none;
  }
  .system .sheet .content {
    overflow: visible;
    padding: 0;
  }
  /* The pages are laid out at one CSS pixel per point. */
  .system .page {
    margin: 0;
    zoom: 1.33;
    break-inside: avoid;
    content-visibility: visible;
  }
}
