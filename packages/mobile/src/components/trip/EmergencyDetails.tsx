// The facts that an emergency operator asks for, large enough to read out.
import { View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook.ts';
import { AppText } from '../ui/AppText.tsx';
import { Card } from '../ui/Card.tsx';

export interface EmergencyFact {
  label: string;
  value: string;
  detail?: string;
}

export function EmergencyDetails({ facts }: { facts: EmergencyFact[] }) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {facts.map(({ label, value, detail }) => (
        <View key={label} accessible>
          <AppText variant="overline" color="muted">
            {label}
          </AppText>
          <AppText variant="heading">{value}</AppText>
          {detail !== undefined && (
            <AppText variant="detail" color="muted">
              {detail}
            </AppText>
          )}
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStylesHook(({ space }) => ({
  card: { gap: space.md },
}));
