#panel {
  --surface: light-dark(#fff, #222624);
  --border: light-dark(#d5dad6, #3d433f);
  --secondary-text: light-dark(#5c635e, #b0b6b2);
  --accent: light-dark(#256c37, #6fcf85);
  --accent-tint: light-dark(#e8f5eb, #1e3524);
  font-size: 13px;
  line-height: 1.35;

  :where(h2, h3, p, ul) {
    margin: 0;
    padding: 0;
  }

  h2,
  h3,
  strong,
  button {
    font-family: Roboto-Medium, sans-serif;
    font-size: inherit;
    font-weight: 500;
  }

  h2 {
    font-size: 15px;
  }

  h3,
  small {
    color: var(--secondary-text);
  }

  small {
    display: block;
    font:
      12px Roboto-Regular,
      sans-serif;
  }

  p {
    white-space: pre-line;
  }

  [role='status'] {
    padding: 8px;
    border-radius: 6px;
    background: light-dark(#fff3e0, #3d2c12);
  }

  section {
    display: flex;
    flex-direction: column;
    grid-column: 1 / -1;
    gap: 8px;
    padding: 14px;
    border-radius: 12px;
    background: var(--surface);
  }

  .panel-content :is(button, select, input:not([type='checkbox'])) {
    box-sizing: border-box;
    min-height: 28px;
    padding: 4px 8px;
    border: 1px solid var(--border);
    border-radius: 6px;
    background: var(--surface);
  }

  input,
  select {
    font: inherit;
    accent-color: var(--accent);
  }

  select {
    width: min(140px, 45%);
  }

  button:enabled {
    color: var(--accent);
    cursor: pointer;
  }

  .panel-content button:enabled:hover {
    background: var(--accent-tint);
  }
}

.panel-content {
  position: fixed;
  inset: 0 0 0 calc(var(--frame-width) + 2 * var(--gap));
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: safe center;
  gap: 12px;
  padding: var(--gap);
  overflow-y: auto;

  @media (width >= 1100px) {
    grid-template-columns: repeat(2, minmax(0, 520px));
  }

  @media (width < 600px) {
    inset: 44px 0 0;
    z-index: 10000;
    background: var(--page-background);
  }
}

.panel-column {
  display: flex;
  flex-direction: column;
  gap: 12px;

  > :last-child {
    flex: 1;
  }
}

/* Collapsed, it is a notch at the top edge, where no screen has a control. */
.panel-toggle {
  position: fixed;
  inset: 0 0 auto;
  z-index: 10000;
  width: 64px;
  height: 8px;
  margin: auto;
  padding: 0;
  border: 0;
  border-radius: 0 0 8px 8px;
  background: var(--border);

  &[aria-expanded='true'] {
    width: 100%;
    height: 44px;
    border-radius: 0;
    background: var(--surface);
  }
}

.row,
.field {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
}

.row > input {
  flex: 1 1 120px;
  min-width: 0;
}

.field {
  justify-content: space-between;
}

.sample-packs {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(max(112px, 30%), 1fr));
  gap: 6px;

  button {
    text-align: left;
  }
}

.notifications {
  display: flex;
  flex: 1 1 160px;
  flex-direction: column;
  gap: 6px;
  overflow-y: auto;

  &:empty {
    display: none;
  }

  li {
    display: grid;
    gap: 2px;
    padding: 8px;
    border: 1px solid var(--border);
    border-radius: 8px;
  }

  &.delivered {
    flex: none;
    max-height: 220px;

    li {
      background: var(--accent-tint);
    }
  }
}

.week {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(80px, 1fr));
  gap: 4px;

  > div {
    min-height: 72px;
    padding: 4px;
    border: 1px solid var(--border);
    border-radius: 8px;
  }

  > [aria-current='date'] {
    border-color: var(--accent);
  }

  details {
    margin-top: 4px;
    padding: 4px;
    border-radius: 4px;
    background: var(--accent-tint);
    font-size: 11px;
    overflow-wrap: anywhere;
  }

  summary {
    list-style: none;
    cursor: pointer;
  }
}
