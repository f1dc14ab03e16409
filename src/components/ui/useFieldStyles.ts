import { createStyles } from '../../hooks/createStyles';

/** The filled box that text, date and select fields share. */
export const useFieldStyles = createStyles(({ borders, colors, radii, sizes, spacing }) => ({
  box: {
    minHeight: sizes.field,
    paddingHorizontal: spacing.smd,
    borderRadius: radii.control,
    borderWidth: borders.thin,
    borderColor: colors.line,
    backgroundColor: colors.fill,
  },
  focused: {
    borderColor: colors.primary,
    outlineColor: colors.primary,
    outlineStyle: 'solid',
    outlineWidth: borders.thin,
  },
  invalid: { borderColor: colors.error, outlineColor: colors.error },
}));
