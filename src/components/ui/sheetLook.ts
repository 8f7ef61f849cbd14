import { palette } from '../../core/tokens';

/** Props that give every bottom sheet the same look. */
export const sheetLook = {
  backgroundStyle: {
    backgroundColor: palette.card,
    borderColor: palette.hairline,
    borderWidth: 1,
    borderRadius: 22,
  },
  handleIndicatorStyle: { backgroundColor: palette.edge, width: 36 },
} as const;
