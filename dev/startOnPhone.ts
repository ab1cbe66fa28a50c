import { registerApp } from "@/AppRoot";
import { createDeviceServices } from "@/lib/services/createDeviceServices";

import { addSampleCharts } from "./services/addSampleCharts";

const deviceServices = createDeviceServices();

registerApp({
  ...deviceServices,
  photoSource: addSampleCharts(deviceServices.photoSource),
});
