import { useWindowDimensions, type ViewStyle } from 'react-native';

/**
 * The style of a text column in a wrapping row. Its siblings wrap when it would
 * be narrower than `minWidth`, which is in points at the default text size.
 */
export function useTextColumnStyle(minWidth: number): ViewStyle {
  const { fontScale } = useWindowDimensions();
  return { flexGrow: 1, flexShrink: 1, flexBasis: minWidth * fontScale };
}
