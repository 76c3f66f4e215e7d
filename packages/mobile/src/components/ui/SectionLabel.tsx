// The capitals heading above a group of rows.
import type { PropsWithChildren } from 'react';
import { createStylesHook } from '../../theme/createStylesHook.ts';
import { AppText } from './AppText.tsx';

export function SectionLabel({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <AppText
      role="heading"
      variant="overline"
      color="muted"
      style={styles.label}
    >
      {children}
    </AppText>
  );
}

const useStyles = createStylesHook(({ space }) => ({
  label: { marginBottom: space.xs },
}));
