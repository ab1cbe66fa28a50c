import { DeviceEventEmitter, NativeModules, PermissionsAndroid, Platform } from "react-native";
import { BleErrorCode, BleManager } from "react-native-ble-plx";

import { BOARD_UUIDS } from "@/lib/build/board/protocol";

import { bleBoardTransport } from "./bleBoardTransport";

// The library reads its native module on import, so the mock is installed just before it loads.
jest.mock("react-native-ble-plx", () => {
  const { NativeModules: nativeModules } = jest.requireActual("react-native");
  const methodNames = `addListener removeListeners createClient destroyClient state startDeviceScan
    stopDeviceScan isDeviceConnected connectToDevice cancelDeviceConnection servicesForDevice
    discoverAllServicesAndCharacteristicsForDevice requestMTUForDevice readCharacteristicForDevice
    writeCharacteristicForDevice monitorCharacteristicForDevice cancelTransaction`.split(/\s+/);
  const eventNames = ["ScanEvent", "ReadEvent", "StateChangeEvent", "DisconnectionEvent"];
  nativeModules.BlePlx = Object.fromEntries([
    ...methodNames.map((name) => [name, jest.fn()]),
    ...eventNames.map((name) => [name, name]),
  ]);
  return jest.requireActual("react-native-ble-plx");
});

const nativeModule = NativeModules.BlePlx;
const clientCountAfterImport = nativeModule.createClient.mock.calls.length;
const DEVICE = { id: "AA:BB", name: "Cached name", localName: "Peglight 29", rssi: -61, mtu: 23 };

/** The native side sends each error as JSON text. */
function serializeError(errorCode: BleErrorCode) {
  return JSON.stringify({ errorCode });
}

function flushPromises() {
  return new Promise((resolve) => setTimeout(resolve));
}

function answerPermissions(result: "granted" | "denied") {
  return jest
    .spyOn(PermissionsAndroid, "requestMultiple")
    .mockImplementation(
      async (names) => Object.fromEntries(names.map((name) => [name, result])) as never,
    );
}

async function connect() {
  const listeners = { onEvent: jest.fn(), onDisconnect: jest.fn() };
  const abortController = new AbortController();
  const connection = await bleBoardTransport.connect(DEVICE.id, listeners, abortController.signal);
  return { ...listeners, abortController, connection };
}

beforeEach(() => {
  for (const method of Object.values(nativeModule))
    if (jest.isMockFunction(method)) method.mockReset();
  answerPermissions("granted").mockClear();
  nativeModule.state.mockResolvedValue("PoweredOn");
  nativeModule.connectToDevice.mockResolvedValue(DEVICE);
  nativeModule.cancelDeviceConnection.mockResolvedValue(DEVICE);
  nativeModule.requestMTUForDevice.mockResolvedValue({ ...DEVICE, mtu: 185 });
  nativeModule.monitorCharacteristicForDevice.mockReturnValue(new Promise(() => undefined));
});

afterEach(() => new BleManager().destroy());

describe("access", () => {
  test("importing the transport creates no native client", () => {
    expect(clientCountAfterImport).toBe(0);
  });

  test("one native client is created, without a restore identifier", async () => {
    await bleBoardTransport.requestAccess();
    await bleBoardTransport.requestAccess();
    expect(nativeModule.createClient.mock.calls).toEqual([[null]]);
  });

  test.each([
    ["PoweredOff", "bluetooth_off"],
    ["Unauthorized", "permission_denied"],
    ["Unsupported", "bluetooth_unsupported"],
  ])("state %s is reported as %s", async (state, reason) => {
    nativeModule.state.mockResolvedValue(state);
    await expect(bleBoardTransport.requestAccess()).rejects.toMatchObject({ reason });
  });

  test("an unknown state waits for the user's answer", async () => {
    nativeModule.state.mockResolvedValue("Unknown");
    const access = bleBoardTransport.requestAccess();
    await flushPromises();
    DeviceEventEmitter.emit("StateChangeEvent", "Unauthorized");
    await expect(access).rejects.toMatchObject({ reason: "permission_denied" });
  });
});

if (Platform.OS === "android") {
  describe("Android permissions", () => {
    test.each([
      [30, ["android.permission.ACCESS_FINE_LOCATION"]],
      [31, ["android.permission.BLUETOOTH_SCAN", "android.permission.BLUETOOTH_CONNECT"]],
    ])("API level %i asks for %j", async (apiLevel, expectedPermissions) => {
      jest.spyOn(Platform, "Version", "get").mockReturnValue(apiLevel);
      await bleBoardTransport.requestAccess();
      expect(PermissionsAndroid.requestMultiple).toHaveBeenCalledWith(expectedPermissions);
    });

    test("a refusal is reported", async () => {
      answerPermissions("denied");
      await expect(bleBoardTransport.requestAccess()).rejects.toMatchObject({
        reason: "permission_denied",
      });
    });
  });
}

describe("scan", () => {
  function startScan() {
    const abortController = new AbortController();
    const onBoard = jest.fn();
    return {
      abortController,
      onBoard,
      result: bleBoardTransport.scan(onBoard, abortController.signal),
    };
  }

  test("reports the advertised name and the signal of devices with the board's service", () => {
    const { onBoard } = startScan();
    DeviceEventEmitter.emit("ScanEvent", [null, DEVICE]);
    expect(nativeModule.startDeviceScan.mock.calls[0][0]).toEqual([BOARD_UUIDS.service]);
    expect(onBoard).toHaveBeenCalledWith({ id: "AA:BB", name: "Peglight 29", rssi: -61 });
  });

  test("asks for every advertisement, so that the signal updates on iOS", () => {
    startScan();
    expect(nativeModule.startDeviceScan.mock.calls[0][1]).toMatchObject({ allowDuplicates: true });
  });

  test("reports no signal for the RSSI that iOS reserves", () => {
    const { onBoard } = startScan();
    DeviceEventEmitter.emit("ScanEvent", [null, { ...DEVICE, rssi: 127 }]);
    expect(onBoard).toHaveBeenCalledWith(expect.objectContaining({ rssi: null }));
  });

  test("stops on abort", async () => {
    const { abortController, result } = startScan();
    abortController.abort();
    await result;
    expect(nativeModule.stopDeviceScan).toHaveBeenCalledTimes(1);
  });

  test("reports that location services are off", async () => {
    const { result } = startScan();
    DeviceEventEmitter.emit("ScanEvent", [
      serializeError(BleErrorCode.LocationServicesDisabled),
      null,
    ]);
    await expect(result).rejects.toMatchObject({ reason: "location_off" });
  });
});

describe("connection", () => {
  test("uses the negotiated MTU", async () => {
    expect((await connect()).connection.mtu).toBe(185);
  });

  test("keeps the default MTU if the request is refused", async () => {
    nativeModule.requestMTUForDevice.mockRejectedValue(
      new Error(serializeError(BleErrorCode.DeviceMTUChangeFailed)),
    );
    expect((await connect()).connection.mtu).toBe(23);
  });

  test("reports a timeout as a failed connection", async () => {
    nativeModule.connectToDevice.mockRejectedValue(
      new Error(serializeError(BleErrorCode.OperationTimedOut)),
    );
    await expect(connect()).rejects.toMatchObject({ reason: "connection_failed" });
  });

  test("reads the info as bytes", async () => {
    nativeModule.readCharacteristicForDevice.mockResolvedValue({ value: "AR0d" });
    expect(await (await connect()).connection.readInfo()).toEqual(Uint8Array.of(1, 29, 29));
  });

  test("writes a command with response", async () => {
    await (await connect()).connection.writeCommand(Uint8Array.of(1, 5));
    const { service, command } = BOARD_UUIDS;
    const [parameters] = nativeModule.writeCharacteristicForDevice.mock.calls;
    expect(parameters.slice(0, 5)).toEqual([DEVICE.id, service, command, "AQU=", true]);
  });

  test("delivers a notification as bytes", async () => {
    const { onEvent } = await connect();
    const [, , uuid, transactionId] = nativeModule.monitorCharacteristicForDevice.mock.calls[0];
    DeviceEventEmitter.emit("ReadEvent", [null, { value: "ggE=" }, transactionId]);
    expect(uuid).toBe(BOARD_UUIDS.event);
    expect(onEvent).toHaveBeenCalledWith(Uint8Array.of(0x82, 1));
  });

  test("reports a disconnect", async () => {
    const { onDisconnect } = await connect();
    DeviceEventEmitter.emit("DisconnectionEvent", [null, DEVICE]);
    expect(onDisconnect.mock.calls).toMatchObject([[{ reason: "connection_failed" }]]);
  });

  test("an abort disconnects and reports nothing more", async () => {
    const { abortController, onDisconnect } = await connect();
    abortController.abort();
    DeviceEventEmitter.emit("DisconnectionEvent", [null, DEVICE]);
    expect(nativeModule.cancelDeviceConnection).toHaveBeenCalledWith(DEVICE.id);
    expect(onDisconnect).not.toHaveBeenCalled();
  });
});
