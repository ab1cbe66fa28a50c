import { registerApp } from "@/AppRoot";

import { createBrowserServices } from "./services/createBrowserServices";

registerApp(createBrowserServices());
