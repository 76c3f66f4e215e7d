import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { IconButton } from '../ui/IconButton.tsx';

export function RecenterButton({ onPress }: { onPress: () => void }) {
  return (
    <IconButton
      variant="floating"
      icon={LocateFixed}
      label="Recentre map"
      color="accent"
      onPress={onPress}
    />
  );
}
