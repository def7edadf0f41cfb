import {
  type ReactNode,
  type Ref,
  useContext,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { Pressable, TextInput, type TextInputProps, View } from 'react-native';
import { joinClassNames } from '../../theme/classNames';
import { getFontStyle } from '../../theme/fontStyle';
import { useThemeColor } from '../../theme/useThemeColor';
import { MaxFontScaleContext } from '../MaxFontScaleContext';
import { SheetStatusContext } from '../sheets/SheetStatusContext';
import { Text } from '../Text';
import { FieldMessage, type FieldMessageProps } from './FieldMessage';

const FONT_METRICS = { fontSize: 16, lineHeight: 24 };
const MAX_FONT_SCALE = 1.6;

export interface TextFieldProps extends TextInputProps, FieldMessageProps {
  label: string;
  /** Keeps `label` as the accessible name only. */
  isLabelHidden?: boolean;
  prefix?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  isCompact?: boolean;
  ref?: Ref<TextInput | null>;
}

export function TextField({
  label,
  isLabelHidden = false,
  prefix,
  leading,
  trailing,
  isCompact = false,
  error,
  hint,
  className,
  ref,
  autoFocus = false,
  maxFontSizeMultiplier,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const placeholderColor = useThemeColor('input-muted');
  const cursorColor = useThemeColor('primary');
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current, []);
  const validBorderClass = isFocused ? 'border-primary' : 'border-input-border';
  const maxScale = Math.min(
    maxFontSizeMultiplier ?? MAX_FONT_SCALE,
    useContext(MaxFontScaleContext),
  );
  const fontStyle = getFontStyle(FONT_METRICS, maxScale);

  // In a sheet, focus waits for the modal: before that Android shows no keyboard, and a browser
  // hands the focus back to whatever opened the previous sheet.
  const sheetStatus = useContext(SheetStatusContext);
  useEffect(() => {
    if (autoFocus && sheetStatus === 'shown') inputRef.current?.focus();
  }, [autoFocus, sheetStatus]);

  return (
    <View className={joinClassNames('gap-1.5', className)}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current?.focus()}
        className={joinClassNames(
          'flex-row items-center gap-3 rounded-xl bg-input',
          isCompact ? 'min-h-12' : 'min-h-14',
          isFocused ? 'border-2 px-[11px] py-[5px]' : 'border px-3 py-1.5',
          error ? 'border-danger-text' : validBorderClass,
        )}
      >
        {leading}
        {prefix !== undefined && (
          <View className="border-r border-input-border pl-1 pr-3">
            <Text variant="label" maxFontSizeMultiplier={1.4}>
              {prefix}
            </Text>
          </View>
        )}
        <View className="flex-1">
          {!isLabelHidden && (
            <Text aria-hidden variant="caption" color="input-muted">
              {label}
            </Text>
          )}
          <TextInput
            ref={inputRef}
            autoFocus={autoFocus && sheetStatus === null}
            aria-label={label}
            aria-invalid={Boolean(error)}
            placeholderTextColor={placeholderColor}
            cursorColor={cursorColor}
            maxFontSizeMultiplier={maxScale}
            // iOS draws the text of a single-line input off centre when it has a `lineHeight`.
            style={inputProps.multiline ? fontStyle : { fontSize: fontStyle.fontSize }}
            textAlignVertical={inputProps.multiline ? 'top' : 'center'}
            className={joinClassNames(
              'p-0 text-foreground',
              inputProps.value ? 'font-medium' : 'font-regular',
              inputProps.multiline
                ? 'mt-0.5 max-h-60 min-h-20 web:[field-sizing:content]'
                : 'min-h-6',
            )}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            {...inputProps}
          />
        </View>
        {trailing}
      </Pressable>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}
