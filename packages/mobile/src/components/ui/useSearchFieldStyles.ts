import { createStylesHook } from '../../theme/createStylesHook.ts';

export const useSearchFieldStyles = createStylesHook(
  ({ colors, radii, space, typography }) => ({
    field: {
      minHeight: 52,
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.md,
      paddingLeft: space.lg,
      paddingRight: space.xs,
      borderRadius: radii.floating,
      backgroundColor: colors.inset,
    },
    input: {
      flex: 1,
      minWidth: 0,
      alignSelf: 'stretch',
      paddingHorizontal: 0,
      paddingVertical: space.md,
      outlineStyle: 'solid',
      outlineWidth: 0,
      color: colors.ink,
      fontFamily: typography.label.fontFamily,
      fontSize: typography.label.fontSize,
    },
  })
);
