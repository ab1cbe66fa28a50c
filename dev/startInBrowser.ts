import { registerApp } from "@/AppRoot";

import { DevelopmentBoardPanel } from "./board/developmentBoard";
import { createBrowserServices } from "./services/createBrowserServices";

registerApp(createBrowserServices(), DevelopmentBoardPanel);
