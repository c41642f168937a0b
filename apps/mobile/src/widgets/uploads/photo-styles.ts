import { radius, space } from "@/theme/scales";
import { themedStyles } from "@/theme/theme";

/** Photos stand two to a row, in the form and in the report. */
export const usePhotoStyles = themedStyles((colours) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", rowGap: space.sm },
  cell: { width: "49%" },
  frame: {
    aspectRatio: 4 / 3,
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    overflow: "hidden",
    borderRadius: radius.field,
    backgroundColor: colours.tile,
  },
}));
