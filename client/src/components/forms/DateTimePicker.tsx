import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactNode, useState } from 'react';
import { Platform, View } from 'react-native';
import { useThemeColor } from '../../theme/useThemeColor';
import { Button } from '../Button';
import { Sheet } from '../sheets/Sheet';
import { Touchable } from '../Touchable';
import { type DateTimePickerProps, formatPart, replacePart } from './dateTimeValue';

/** Opens the system dialog on Android, and the system picker in a sheet on iOS. */
export function DateTimePicker({
  mode,
  label,
  value,
  onChange,
  minimumDate,
  children,
}: DateTimePickerProps): ReactNode {
  const [sheetValue, setSheetValue] = useState<Date | null>(null);
  const accentColor = useThemeColor('primary');
  const pickerOptions = {
    mode,
    timeZoneName: 'Asia/Kolkata',
    minimumDate: mode === 'date' ? minimumDate : undefined,
  };

  function commitValue(pickedValue: Date): void {
    setSheetValue(null);
    onChange(replacePart(value, mode, formatPart(pickedValue, mode)));
  }

  function openPicker(): void {
    if (Platform.OS === 'ios') return setSheetValue(value);
    DateTimePickerAndroid.open({
      ...pickerOptions,
      value,
      onValueChange: (_event, pickedValue) => commitValue(pickedValue),
    });
  }

  return (
    <>
      <Touchable aria-label={label} onPress={openPicker}>
        {children}
      </Touchable>
      {sheetValue && (
        <Sheet
          isOpen
          title={label}
          isDraggable={false}
          onClose={() => setSheetValue(null)}
          footer={<Button label="Done" onPress={() => commitValue(sheetValue)} />}
        >
          <View className="items-center">
            <NativePicker
              {...pickerOptions}
              value={sheetValue}
              display={mode === 'date' ? 'inline' : 'spinner'}
              accentColor={accentColor}
              onValueChange={(_event, pickedValue) => setSheetValue(pickedValue)}
            />
          </View>
        </Sheet>
      )}
    </>
  );
}
