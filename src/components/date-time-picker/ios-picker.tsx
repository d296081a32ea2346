import NativePicker from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/hooks/use-theme';
import type { DateTimePickerProps } from '@/services/adapters';

import { PickerSheet } from './picker-sheet';

export function IosPicker(props: DateTimePickerProps): ReactNode {
  const theme = useTheme();
  return (
    <PickerSheet
      {...props}
      renderInput={(selectedValue, onChange) => (
        <NativePicker
          display="spinner"
          mode={props.mode}
          value={selectedValue}
          maximumDate={props.maximumDate}
          textColor={theme.text}
          onValueChange={(_event, date) => onChange(date)}
          style={styles.picker}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
