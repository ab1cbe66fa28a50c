import { z } from "zod";

import type { RecordDefinition } from "./recordStore";

const pickerRouteSchema = z.enum([
  "/scan",
  "/convert",
  "/publish?kind=finished",
  "/account/profile",
]);

/** A screen that picks photos. */
export type PickerRoute = z.infer<typeof pickerRouteSchema>;

/** The screen that last opened the camera or the library, where a recovered photo belongs. */
export const PICKER_ROUTE_RECORD: RecordDefinition<PickerRoute> = {
  key: "picker-route",
  version: 1,
  schema: pickerRouteSchema,
  defaultValue: "/scan",
};
