import { useRef, useState, type ReactNode } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';
import { useTheme } from '../../../design/theme';
import { t } from '../../../i18n';
import { FieldScope } from '../../../platform/FieldScope';
import { useDismissRequest } from '../../../platform/useDismissRequest';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { cancelTabRename, commitTabRename, getTabRenameStore, type TabRename } from '../tabRename';
import { validateTabName } from '../tabRules';

interface TabNameFieldProps extends Pick<TextInputProps, 'className' | 'style'> {
  rename: TabRename;
  /** Called when Enter or Escape has closed the field, so that focus can return to the tab. */
  onClosedByKey: () => void;
}

export function TabNameField({
  rename,
  onClosedByKey,
  className = '',
  style,
}: TabNameFieldProps): ReactNode {
  const runtime = useRuntime();
  const store = getTabRenameStore(runtime);
  const inputRef = useRef<TextInput>(null);
  const { colors, typography } = useTheme();
  // In a browser `selectTextOnFocus` selects after a timer, which would swallow a fast first key.
  const [initialSelectionProps] = useState(() =>
    Platform.OS === 'web'
      ? { selection: { start: 0, end: rename.draft.length } }
      : { selectTextOnFocus: true },
  );
  const isInvalid = validateTabName(rename.draft) !== undefined;

  function closeByKey(closeField: typeof commitTabRename): void {
    closeField(runtime);
    if (!store.getState().rename) onClosedByKey();
  }
  // Android Back keeps the name, as leaving the field does.
  useDismissRequest(true, () =>
    closeByKey(Platform.OS === 'web' || isInvalid ? cancelTabRename : commitTabRename),
  );

  return (
    <FieldScope>
      <TextInput
        ref={inputRef}
        autoFocus
        {...initialSelectionProps}
        aria-label={t('tabs.nameField')}
        aria-invalid={isInvalid}
        value={rename.draft}
        autoComplete="off"
        enterKeyHint="done"
        submitBehavior="submit"
        blurOnSubmit={false}
        // iOS ignores selectTextOnFocus for autoFocus.
        onFocus={() =>
          Platform.OS === 'ios' && inputRef.current?.setSelection(0, rename.draft.length)
        }
        onChangeText={(draft) => store.setState({ rename: { ...rename, draft } })}
        onSubmitEditing={() => closeByKey(commitTabRename)}
        onBlur={() => store.getState().rename?.tabId === rename.tabId && commitTabRename(runtime)}
        className={`rounded-lg border-2 bg-background px-1.5 py-0 font-medium ${isInvalid ? 'border-danger' : 'border-primary'} ${className}`}
        style={[{ fontSize: typography.body.fontSize, color: colors.text }, style]}
      />
    </FieldScope>
  );
}
