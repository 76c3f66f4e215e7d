// The heading and one-line explanation above a form.
import { View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook.ts';
import { AppText } from './AppText.tsx';

interface FormIntroProps {
  title: string;
  message: string;
}

export function FormIntro({ title, message }: FormIntroProps) {
  const styles = useStyles();
  return (
    <View style={styles.intro}>
      <AppText role="heading" variant="display" maxFontSizeMultiplier={1.4}>
        {title}
      </AppText>
      <AppText color="muted">{message}</AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ space }) => ({
  intro: { gap: space.sm, marginBottom: space.xl },
}));
