/* Absolute and contained, so that a keystroke lays out nothing outside the scroll view. */
.block-scroll-view {
  position: absolute;
  inset: 0;
  contain: strict;
  overflow: hidden auto;
  overscroll-behavior-y: contain;
  scrollbar-gutter: stable;
}

.block-scroll-content {
  display: flex;
  flex-direction: column;
  min-height: 100%;
  margin-inline: auto;
}

.block-scroll-list > * {
  display: block;
  contain: content;
}

.text-area {
  font-family: -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
}

.text-area > textarea,
.text-area > .text-area-mirror {
  display: block;
  box-sizing: border-box;
  width: 100%;
  margin: 0;
  border: 0;
  padding: var(--text-area-padding);
  background: none;
  color: inherit;
  font: inherit;
  tab-size: 4;
  white-space: pre-wrap;
  overflow-wrap: break-word;
}

.text-area > textarea {
  field-sizing: content;
  overflow: hidden;
  resize: none;
  caret-color: var(--color-primary);
  /* Each paragraph takes the direction of its own text. */
  unicode-bidi: plaintext;
}

.text-area[data-code='true'] > textarea {
  font-variant-ligatures: none;
}

.text-area > textarea::placeholder {
  color: var(--color-textMuted);
  font-weight: 400;
  opacity: 1;
}

.text-area-mirror {
  visibility: hidden;
}

@supports (field-sizing: content) {
  .text-area-mirror {
    height: 0;
    overflow: clip;
  }
}

/* Without field-sizing, a permanent mirror gives the field its height. */
@supports not (field-sizing: content) {
  .text-area {
    position: relative;
  }

  .text-area > textarea {
    position: absolute;
    height: 100%;
  }
}
