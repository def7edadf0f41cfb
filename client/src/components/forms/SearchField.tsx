import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(fieldProps: SearchFieldProps): ReactNode {
  const { label, value, onChangeText } = fieldProps;
  return (
    <TextField
      isLabelHidden
      isCompact
      placeholder={label}
      maxFontSizeMultiplier={1.3}
      autoCorrect={false}
      autoComplete="off"
      enterKeyHint="search"
      leading={<Icon icon={Search} color="input-muted" />}
      trailing={
        value !== '' && (
          <IconButton
            icon={X}
            label="Clear"
            color="input-muted"
            onPress={() => onChangeText('')}
            className="-my-2 -mr-3"
          />
        )
      }
      {...fieldProps}
    />
  );
}
