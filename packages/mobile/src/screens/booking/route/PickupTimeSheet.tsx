import type { Area } from '@evenfare/shared/contract/areas';
import { PickupTimeForm } from '../../../components/booking/PickupTimeForm.tsx';
import { ModalSheet } from '../../../components/ui/ModalSheet.tsx';
import { useServerNow } from '../../../hooks/useServerNow.ts';

interface PickupTimeSheetProps {
  area: Area;
  initialTime: string | null;
  onSubmit: (scheduledFor: string) => void;
  onClose: () => void;
}

export function PickupTimeSheet({
  onClose,
  ...formProps
}: PickupTimeSheetProps) {
  const nowMs = useServerNow();
  return (
    <ModalSheet isOpen title="Schedule your pickup" onClose={onClose}>
      <PickupTimeForm {...formProps} nowMs={nowMs} />
    </ModalSheet>
  );
}
