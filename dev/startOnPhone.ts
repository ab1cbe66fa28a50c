import { registerApp } from "@/AppRoot";
import { createDeviceServices } from "@/lib/services/createDeviceServices";

registerApp({
  ...createDeviceServices(),
});
