html {
  overscroll-behavior: none;
  touch-action: manipulation;
  -webkit-font-smoothing: antialiased;
}

::selection {
  background: color-mix(in srgb, var(--color-primary) 30%, transparent);
}

:focus-visible {
  outline: 2px solid var(--color-primary);
  outline-offset: -2px;
}

.bg-primary:focus-visible,
.bg-danger:focus-visible {
  outline-offset: 2px;
}

/* A text field shows focus through its caret or its container's border. */
input:focus-visible,
textarea:focus-visible,
[role='dialog']:focus-visible {
  outline: none;
}

:where(.view, .press-area) {
  position: relative;
  display: flex;
  flex-direction: column;
  flex-shrink: 0;
  align-items: stretch;
  box-sizing: border-box;
  min-width: 0;
  min-height: 0;
  border: 0 solid;
}

:where(.view) {
  z-index: 0;
  align-content: flex-start;
}

[data-pointer-events$='none'] {
  pointer-events: none;
}

:where([data-pointer-events='box-none'] > *) {
  pointer-events: auto;
}

@keyframes fade-in {
  from {
    opacity: 0;
  }
}

:where(.press-area) {
  margin: 0;
  padding: 0;
  background: none;
  cursor: pointer;
  text-decoration: none;
  user-select: none;
  -webkit-user-select: none;
  -webkit-touch-callout: none;
}

.press-area:disabled {
  cursor: default;
}

:where(.text-element) {
  font-family: -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
  box-sizing: border-box;
  min-width: 0;
  text-align: start;
  white-space: pre-wrap;
  overflow-wrap: break-word;
}

.text-element > .text-element {
  white-space: inherit;
}

:where(.text-one-line, .text-clamped) {
  max-width: 100%;
  /* Unlike hidden, this makes no scroll container, each of which slows every frame. */
  overflow: clip;
  text-overflow: ellipsis;
}

.text-center {
  text-wrap-style: balance;
}

.text-one-line {
  white-space: nowrap;
}

.text-clamped {
  display: -webkit-box;
  -webkit-box-orient: vertical;
}

* {
  scrollbar-width: thin;
}

@media (prefers-reduced-motion: reduce) {
  * {
    animation-duration: 0.01ms !important;
    transition-duration: 0s !important;
  }
}

[data-page] {
  contain: strict;
}

/* Unlike inert or visibility, this hides a page without recalculating its descendants' styles. */
[data-page='hidden'] {
  content-visibility: hidden;
  z-index: -1;
}

[data-drag='move'] {
  cursor: grab;
  touch-action: none;
  user-select: none;
}

/* A nested scroll view resets touch-action, so the descendants need it too. */
[data-drag='swipe'],
[data-drag='swipe'] div {
  touch-action: pan-y pinch-zoom;
}
