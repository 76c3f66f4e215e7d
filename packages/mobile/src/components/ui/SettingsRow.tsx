// A row that opens another screen or starts an action.
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText.tsx';
import { Badge, type BadgeProps } from './Badge.tsx';
import { Icon } from './Icon.tsx';
import { RowLayout, type RowContent } from './RowLayout.tsx';
import { Touchable } from './Touchable.tsx';

interface SettingsRowProps extends RowContent {
  value?: string;
  badge?: BadgeProps;
  isDisabled?: boolean;
  onPress: () => void;
}

export function SettingsRow({
  value,
  badge,
  isDisabled,
  onPress,
  ...content
}: SettingsRowProps) {
  return (
    <Touchable disabled={isDisabled} onPress={() => onPress()}>
      <RowLayout {...content}>
        {value !== undefined && (
          <AppText
            variant="detail"
            color="muted"
            numberOfLines={1}
            style={styles.value}
          >
            {value}
          </AppText>
        )}
        {badge && <Badge {...badge} />}
        <Icon icon={ChevronRight} size={18} color="outline" />
      </RowLayout>
    </Touchable>
  );
}

const styles = StyleSheet.create({ value: { maxWidth: '45%' } });
