import { COLORS_BY_SCHEME } from '@evenfare/shared/design/colors';
import DateTimePicker from '@react-native-community/datetimepicker';
import { StyleSheet } from 'react-native';
import type { DateTimePickerProps } from '../../ports/dateTimePicker.ts';
import { buildPickerOptions } from './buildPickerOptions.ts';

export function IosDateTimePicker(props: DateTimePickerProps) {
  return (
    <DateTimePicker
      {...buildPickerOptions(props)}
      mode="datetime"
      display="compact"
      themeVariant={props.scheme}
      accentColor={COLORS_BY_SCHEME[props.scheme].accent}
      accessibilityLabel="Pickup date and time"
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'flex-start', minHeight: 44 },
});
