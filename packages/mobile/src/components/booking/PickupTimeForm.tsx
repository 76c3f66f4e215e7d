// The schedule picker. It submits only a time that exists at the pickup and
// lies inside the schedule window.
import type { Area } from '@evenfare/shared/contract/areas';
import { convertToWallClock } from '@evenfare/shared/rules/localTime';
import { getScheduleWindow } from '@evenfare/shared/rules/schedule';
import History from 'lucide-react-native/icons/history';
import { useState } from 'react';
import { usePorts } from '../../context/PortsContext.ts';
import {
  suggestPickupTimeMs,
  validatePickupTime,
  type Occurrence,
} from '../../helpers/pickupTime.ts';
import { useAppTheme } from '../../theme/useAppTheme.ts';
import { AppText } from '../ui/AppText.tsx';
import { Button } from '../ui/Button.tsx';
import { ChoiceChips } from '../ui/ChoiceChips.tsx';
import { ErrorText } from '../ui/ErrorText.tsx';
import { ChangeTermsRow } from './ChangeTermsRow.tsx';
import { InfoRow } from './InfoRow.tsx';
import { PickupTimeRow } from './PickupTimeRow.tsx';

const OCCURRENCE_OPTIONS = [
  { value: 'first', label: 'Before the clocks go back' },
  { value: 'second', label: 'After the clocks go back' },
] as const;

interface PickupTimeFormProps {
  area: Area;
  initialTime: string | null;
  nowMs: number;
  onSubmit: (scheduledFor: string) => void;
}

export function PickupTimeForm({
  area,
  initialTime,
  nowMs,
  onSubmit,
}: PickupTimeFormProps) {
  const { DateTimePicker } = usePorts();
  const { scheme } = useAppTheme();
  const { utcOffsets } = area;
  const [wallClock, setWallClock] = useState(() =>
    convertToWallClock(
      initialTime ? Date.parse(initialTime) : suggestPickupTimeMs(nowMs),
      utcOffsets
    )
  );
  const [occurrence, setOccurrence] = useState<Occurrence | null>(null);

  const { earliest, latest } = getScheduleWindow(nowMs);
  const { scheduledFor, isRepeated, error } = validatePickupTime(
    { wallClock, occurrence },
    utcOffsets,
    nowMs
  );

  return (
    <>
      <AppText variant="detail" color="muted">
        {`Times are local to ${area.name}.`}
      </AppText>
      <DateTimePicker
        value={wallClock}
        minimum={convertToWallClock(earliest.getTime(), utcOffsets)}
        maximum={convertToWallClock(latest.getTime(), utcOffsets)}
        scheme={scheme}
        onChange={setWallClock}
      />
      {isRepeated && (
        <>
          <InfoRow icon={History} color="caution">
            This time happens twice that night. Which do you mean?
          </InfoRow>
          <ChoiceChips
            label="Clock change"
            options={OCCURRENCE_OPTIONS}
            value={occurrence}
            onChange={setOccurrence}
          />
        </>
      )}
      <ErrorText message={error} />
      {scheduledFor !== null && (
        <>
          <PickupTimeRow
            scheduledFor={scheduledFor}
            area={area}
            nowMs={nowMs}
          />
          <ChangeTermsRow
            scheduledFor={scheduledFor}
            currency={area.currency}
            nowMs={nowMs}
          />
        </>
      )}
      <Button
        label="Set pickup time"
        isDisabled={scheduledFor === null}
        onPress={() => scheduledFor && onSubmit(scheduledFor)}
      />
    </>
  );
}
