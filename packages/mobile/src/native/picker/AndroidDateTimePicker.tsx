// Android has no combined picker, so each button opens its own dialog.
import { formatCalendarDate } from '@evenfare/shared/format/dates';
import { formatClockTime } from '@evenfare/shared/format/time';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { View } from 'react-native';
import { AppText } from '../../components/ui/AppText.tsx';
import { Touchable } from '../../components/ui/Touchable.tsx';
import type { DateTimePickerProps } from '../../ports/dateTimePicker.ts';
import { createStylesHook } from '../../theme/createStylesHook.ts';
import { buildPickerOptions } from './buildPickerOptions.ts';

export function AndroidDateTimePicker(props: DateTimePickerProps) {
  const styles = useStyles();
  const options = buildPickerOptions(props);
  const instant = options.value.toISOString();
  const fields = [
    { mode: 'date', text: formatCalendarDate(instant, 0) },
    { mode: 'time', text: formatClockTime(instant, 0) },
  ] as const;

  return (
    <View style={styles.row}>
      {fields.map(({ mode, text }) => (
        <Touchable
          key={mode}
          aria-label={`Pickup ${mode}, ${text}`}
          onPress={() => DateTimePickerAndroid.open({ ...options, mode })}
          style={styles.field}
        >
          <AppText variant="label">{text}</AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(theme => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.space.sm },
  field: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: theme.minTargetSize,
    paddingHorizontal: theme.space.md,
    borderRadius: theme.radii.input,
    backgroundColor: theme.colors.inset,
  },
}));
