import { registerApp } from "@/AppRoot";
import { createDeviceServices } from "@/lib/services/createDeviceServices";

import { addSimulatedBoard } from "./board/addSimulatedBoard";
import { developmentBoard, DevelopmentBoardPanel } from "./board/developmentBoard";
import { createPhoneCommunityServices } from "./community/createPhoneCommunityServices";
import { addSampleCharts } from "./services/addSampleCharts";

const deviceServices = createDeviceServices();

registerApp(
  {
    ...deviceServices,
    ...createPhoneCommunityServices(),
    boardTransport: addSimulatedBoard(deviceServices.boardTransport, developmentBoard.transport),
    photoSource: addSampleCharts(deviceServices.photoSource),
  },
  DevelopmentBoardPanel,
);
