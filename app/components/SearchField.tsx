import type { ReactNode } from 'react';
import { t } from '../i18n';
import { FieldScope } from '../platform/FieldScope';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactNode {
  return (
    <FieldScope>
      <TextField
        isLabelHidden
        role="searchbox"
        placeholder={props.label}
        enterKeyHint="search"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        leading={<Icon name="search-outline" size={18} color="textMuted" />}
        trailing={
          props.value !== '' && (
            <IconButton
              icon="close-circle"
              size={18}
              color="textMuted"
              label={t('common.clear')}
              onPress={() => props.onChangeText('')}
              className="-my-px -ml-4"
            />
          )
        }
        {...props}
      />
    </FieldScope>
  );
}
