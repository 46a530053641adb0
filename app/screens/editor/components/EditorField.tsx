import { useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { useTheme } from '../../../design/theme';
import {
  handleFieldChange,
  handleFieldPaste,
  handleFieldSubmit,
} from '../../../features/editor/fieldInput';
import type { NoteEditor } from '../../../features/editor/NoteEditor';
import type { Field } from '../../../features/editor/types';
import { useBodyFontFamily } from '../../../features/settings/useBodyFontFamily';
import { t } from '../../../i18n';
import { TextArea } from '../../../platform/editor/TextArea';
import type { TextAreaHandle } from '../../../platform/editor/types';

const FIELD_STYLES = {
  title: { variant: 'title', color: 'text', fontWeight: '700', paddingTop: 16, paddingBottom: 16 },
  heading: {
    variant: 'label',
    color: 'primary',
    fontWeight: '600',
    paddingTop: 14,
    paddingBottom: 10,
  },
  body: { variant: 'body', color: 'text', fontWeight: '400', paddingTop: 0, paddingBottom: 20 },
} as const;

interface EditorFieldProps extends Field {
  editor: NoteEditor;
  isOnWarning?: boolean;
}

/** The title, a heading or a body. `recordId` and `name` are constant while it is mounted. */
export function EditorField({ editor, recordId, name, isOnWarning }: EditorFieldProps): ReactNode {
  const { colors, typography } = useTheme();
  const bodyFontFamily = useBodyFontFamily();
  const handleRef = useRef<TextAreaHandle>(null);
  const [field] = useState({ recordId, name });
  const [initialText] = useState(() => editor.buffer.getText(field));
  useLayoutEffect(
    () => editor.bindField({ field, handle: handleRef.current!, text: initialText }),
    [editor, field, initialText],
  );

  const { variant, color, ...fieldStyle } = FIELD_STYLES[name];
  const fontFamily = name === 'body' ? bodyFontFamily : undefined;
  return (
    <TextArea
      ref={handleRef}
      initialText={initialText}
      label={t(`editor.fieldLabel.${name}`)}
      placeholder={t(`editor.placeholder.${name}`)}
      textStyle={{
        ...typography[variant],
        ...fieldStyle,
        fontFamily,
        color: colors[isOnWarning ? 'onWarning' : color],
      }}
      isCode={fontFamily !== undefined}
      onChange={(change) => handleFieldChange(editor, field, change)}
      onPaste={(text) => handleFieldPaste(editor, field, text)}
      onSubmit={name === 'body' ? undefined : () => handleFieldSubmit(editor, field)}
      onFocus={() => editor.handleFocus(field)}
      onBlur={() => editor.handleBlur(field)}
    />
  );
}
