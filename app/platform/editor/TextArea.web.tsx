import './web/editor.css';
import {
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  type CSSProperties,
  type ReactNode,
} from 'react';
import { isFocusLost } from '../web/lostFocus';
import type { TextAreaProps, TextRange } from './types';
import { isolateKeystrokes } from './web/isolateKeystrokes';
import { convertToTextOffset, convertToValueOffset, normalizeLineEndings } from './web/lineEndings';
import { fitHeightToText, measureCaret } from './web/textMirror';

/** Safari ends a composition before the keydown that confirmed it, which then has this code. */
const IME_KEY_CODE = 229;
/** WebKit substitutes quotes and dashes wherever spell checking is on. */
const IS_WEBKIT = navigator.vendor.startsWith('Apple');

/** The DOM owns the text, so typing renders no component. */
export function TextArea({
  ref,
  initialText,
  label,
  placeholder,
  textStyle: { lineHeight, paddingTop, paddingBottom, ...fontStyle },
  isCode,
  onChange,
  onPaste,
  onSubmit,
  onFocus,
  onBlur,
}: TextAreaProps): ReactNode {
  const textareaRef = useRef<HTMLTextAreaElement>(null);
  const textRef = useRef(initialText);
  const isComposingRef = useRef(false);

  useLayoutEffect(() => {
    const textarea = textareaRef.current!;
    textarea.value = textRef.current;
    fitHeightToText(textarea);
  }, []);

  useImperativeHandle(ref, () => {
    const textarea = textareaRef.current!;
    const focus = (): void => textarea.focus({ preventScroll: true });
    const setSelection = ({ start, end }: TextRange): void =>
      textarea.setSelectionRange(
        convertToValueOffset(textRef.current, start),
        convertToValueOffset(textRef.current, end),
      );
    return {
      focus,
      setSelection,
      getSelection: () => ({
        start: convertToTextOffset(textRef.current, textarea.selectionStart),
        end: convertToTextOffset(textRef.current, textarea.selectionEnd),
      }),
      replaceText(text, selection) {
        // Setting the value cancels a composition without a compositionend event.
        isComposingRef.current = false;
        textRef.current = textarea.value = text;
        fitHeightToText(textarea);
        setSelection(selection);
      },
      focusIfIdle: () => isFocusLost() && matchMedia('(pointer: fine)').matches && focus(),
      isComposing: () => isComposingRef.current,
      measureCaret: (onMeasured) => onMeasured(measureCaret(textarea)),
    };
  }, []);

  function reportChange(textarea: HTMLTextAreaElement): void {
    const text = (textRef.current = textarea.value);
    fitHeightToText(textarea);
    onChange({ text, caret: textarea.selectionEnd, isComposing: isComposingRef.current });
  }

  const handleInput = useEffectEvent(reportChange);
  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    const { key, isComposing, keyCode, ctrlKey, altKey, metaKey } = event;
    if (key !== 'Enter' || isComposing || keyCode === IME_KEY_CODE) return;
    if (!onSubmit && !ctrlKey && !altKey && !metaKey) return;
    event.preventDefault();
    if (onSubmit) onSubmit();
    // Unlike setRangeText, this fires an input event and scrolls to the caret.
    else document.execCommand('insertText', false, '\n');
  });

  useLayoutEffect(() => {
    const textarea = textareaRef.current!;
    isolateKeystrokes(textarea, (event) => {
      if (event.type === 'input') handleInput(textarea);
      if (event.type === 'keydown') handleKeyDown(event as KeyboardEvent);
    });
  }, []);

  const style = {
    ...fontStyle,
    lineHeight: `${lineHeight}px`,
    '--text-area-padding': `${paddingTop}px 0 ${paddingBottom}px`,
  };
  return (
    // A form of its own, for the reason given at `FieldScope`.
    <form className="text-area" data-code={isCode} style={style as CSSProperties}>
      <textarea
        ref={textareaRef}
        aria-label={label}
        placeholder={placeholder}
        rows={1}
        autoComplete="off"
        autoCorrect="off"
        autoCapitalize={isCode ? 'none' : 'sentences'}
        spellCheck={!isCode && !IS_WEBKIT}
        enterKeyHint={onSubmit ? 'next' : 'enter'}
        onCompositionStart={() => {
          isComposingRef.current = true;
        }}
        onCompositionEnd={(event) => {
          isComposingRef.current = false;
          reportChange(event.currentTarget);
        }}
        onPaste={(event) => {
          const text = normalizeLineEndings(event.clipboardData.getData('text/plain'));
          if (onPaste(text)) event.preventDefault();
        }}
        onFocus={onFocus}
        onBlur={onBlur}
      />
    </form>
  );
}
