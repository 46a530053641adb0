import type { ReactElement, ReactNode, Ref } from 'react';

/** Offsets in UTF-16 code units. */
export interface TextRange {
  start: number;
  end: number;
}

export interface TextChange {
  text: string;
  /** The offset at which the input ended. */
  caret?: number;
  /** Browsers only: React Native does not report IME composition. */
  isComposing?: boolean;
  /** Phones only: text that `replaceText` replaced so recently that the input may predate it. */
  replacedText?: string;
}

/** In window coordinates. */
export interface VerticalSpan {
  top: number;
  bottom: number;
}

export interface TextAreaHandle {
  getSelection(): TextRange;
  setSelection(selection: TextRange): void;
  /** Does not call `onChange`. */
  replaceText(text: string, selection: TextRange): void;
  focus(): void;
  /** Takes the focus only if no control has it and no on-screen keyboard would open. */
  focusIfIdle(): void;
  isComposing(): boolean;
  /** Reports the line of the selection's end, unless the platform scrolls to it by itself. */
  measureCaret(onMeasured: (span: VerticalSpan) => void): void;
}

export interface TextAreaProps {
  ref: Ref<TextAreaHandle>;
  initialText: string;
  label: string;
  placeholder: string;
  textStyle: {
    fontFamily?: string;
    fontSize: number;
    lineHeight: number;
    fontWeight: '400' | '600' | '700';
    color: string;
    paddingTop: number;
    paddingBottom: number;
  };
  /** Turns off ligatures, spell checking and the keyboard's corrections. */
  isCode: boolean;
  /** Also called, with unchanged text, when an IME composition ends. */
  onChange(change: TextChange): void;
  /** Browsers only. Returning true cancels the default insertion. */
  onPaste(text: string): boolean;
  /** With this, Enter calls it instead of inserting a line break. */
  onSubmit?(): void;
  onFocus(): void;
  onBlur(): void;
}

/** The point of a block that is at the top of the viewport. */
export interface ScrollAnchor {
  key: string;
  /** Of the block's height. */
  fraction: number;
}

export interface BlockScrollViewHandle {
  scrollToAnchor(anchor: ScrollAnchor): void;
  listVisibleKeys(): string[];
  /** Scrolls only if `span` is outside the viewport. */
  revealSpan(span: VerticalSpan): void;
}

export interface BlockScrollViewProps {
  ref: Ref<BlockScrollViewHandle>;
  /** Each has a key and renders one view. */
  blocks: ReactElement[];
  /** Fills the viewport below the blocks. */
  footer: ReactNode;
  maxContentWidth: number;
  /** Keeps the visible content in position while blocks are inserted above it. */
  isPrepending: boolean;
  onScroll(anchor: ScrollAnchor): void;
}
