import { useImperativeHandle, useRef, useState, type ReactNode } from 'react';
import { Keyboard, Platform, TextInput } from 'react-native';
import { useTheme } from '../../design/theme';
import type { TextAreaProps, TextRange } from './types';

/** The native view ignores a new value while one of its change events is on the way to JavaScript. */
const REPLACEMENT_RACE_WINDOW_MS = 500;

/** A text field that grows with its text. It owns the text, so typing re-renders nothing else. */
export function TextArea({
  ref,
  initialText,
  label,
  placeholder,
  textStyle,
  isCode,
  onChange,
  onSubmit,
  onFocus,
  onBlur,
}: TextAreaProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  const inputRef = useRef<TextInput>(null);
  const [value, setValue] = useState(initialText);
  /** Controls the selection until the next native event; a controlled one would fight the IME. */
  const [requestedSelection, setRequestedSelection] = useState<TextRange>();
  const textRef = useRef(initialText);
  const selectionRef = useRef({ start: initialText.length, end: initialText.length });
  const caretRef = useRef<number>(undefined);
  const replacementRef = useRef<{ replacedText: string; replacedAt: number }>(undefined);

  useImperativeHandle(ref, () => {
    function setSelection({ start, end }: TextRange): void {
      selectionRef.current = { start, end };
      setRequestedSelection({ start, end });
    }
    return {
      setSelection,
      getSelection: () => selectionRef.current,
      replaceText(text, selection) {
        replacementRef.current = { replacedText: textRef.current, replacedAt: performance.now() };
        textRef.current = text;
        setValue(text);
        setSelection(selection);
      },
      focus() {
        const focusInput = (): void => inputRef.current?.focus();
        if (Platform.OS !== 'android') return focusInput();
        // Back hides the keyboard without a blur, and focus() ignores a focused field.
        if (inputRef.current?.isFocused() && !Keyboard.isVisible()) inputRef.current.blur();
        // Android runs view commands before it mounts a commit; a detached field opens no keyboard.
        requestAnimationFrame(() => requestAnimationFrame(focusInput));
      },
      focusIfIdle: () => undefined,
      isComposing: () => false,
      measureCaret(onMeasured) {
        if (inputRef.current?.isFocused()) return;
        // Only a focused field reports caret coordinates, so this interpolates.
        const fraction = selectionRef.current.end / Math.max(1, textRef.current.length);
        inputRef.current?.measureInWindow((_x, y, _width, height) =>
          onMeasured({ top: y + height * fraction, bottom: y + height * fraction }),
        );
      },
    };
  }, []);

  function handleChangeText(text: string): void {
    const { replacedText, replacedAt = -Infinity } = replacementRef.current ?? {};
    const isRacing = performance.now() - replacedAt < REPLACEMENT_RACE_WINDOW_MS;
    replacementRef.current = undefined;
    textRef.current = text;
    setValue(text);
    setRequestedSelection(undefined);
    onChange({ text, caret: caretRef.current, replacedText: isRacing ? replacedText : undefined });
  }

  return (
    <TextInput
      ref={inputRef}
      aria-label={label}
      multiline
      scrollEnabled={false}
      // Otherwise a scroll that starts on the text focuses it on iOS.
      rejectResponderTermination={false}
      value={value}
      selection={requestedSelection}
      placeholder={placeholder}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.primary}
      keyboardAppearance={colorScheme}
      submitBehavior={onSubmit ? 'submit' : 'newline'}
      returnKeyType={onSubmit ? 'next' : 'default'}
      smartInsertDelete={false}
      autoCorrect={isCode ? false : undefined}
      spellCheck={isCode ? false : undefined}
      autoCapitalize={isCode ? 'none' : 'sentences'}
      importantForAutofill="no"
      disableFullscreenUI
      textAlignVertical="top"
      onChange={({ nativeEvent }) => {
        // Both platforms send the selection; React Native's TypeScript types omit it.
        caretRef.current = (nativeEvent as { selection?: TextRange }).selection?.end;
      }}
      onChangeText={handleChangeText}
      onSelectionChange={({ nativeEvent }) => {
        selectionRef.current = nativeEvent.selection;
        setRequestedSelection(undefined);
      }}
      onSubmitEditing={onSubmit}
      onFocus={onFocus}
      onBlur={onBlur}
      style={[textStyle, { paddingHorizontal: 0 }]}
    />
  );
}
