import { PermissionsAndroid, Platform } from "react-native";
import {
  BleError,
  BleErrorCode,
  BleManager,
  ScanMode,
  State,
  type Device,
} from "react-native-ble-plx";

import { decodeBase64, encodeBase64 } from "@/lib/base64";
import {
  BoardError,
  type BoardConnection,
  type BoardConnectionListeners,
  type BoardErrorReason,
  type BoardTransport,
  type NearbyBoard,
} from "@/lib/build/board/boardTransport";
import { BOARD_UUIDS, MAX_MTU } from "@/lib/build/board/protocol";

const CONNECT_TIMEOUT_MS = 5000;
const ANDROID_12_API_LEVEL = 31;
/** The value that iOS reports when it has no signal strength. */
const UNAVAILABLE_RSSI = 127;

/** iOS reports a board only once, and so never updates its signal, without `allowDuplicates`. */
const SCAN_OPTIONS = { scanMode: ScanMode.LowLatency, allowDuplicates: true };

const REASONS_BY_STATE: Partial<Record<State, BoardErrorReason>> = {
  [State.PoweredOff]: "bluetooth_off",
  [State.Unauthorized]: "permission_denied",
  [State.Unsupported]: "bluetooth_unsupported",
};

const REASONS_BY_ERROR_CODE: Partial<Record<BleErrorCode, BoardErrorReason>> = {
  [BleErrorCode.BluetoothPoweredOff]: "bluetooth_off",
  [BleErrorCode.BluetoothUnauthorized]: "permission_denied",
  [BleErrorCode.BluetoothUnsupported]: "bluetooth_unsupported",
  [BleErrorCode.LocationServicesDisabled]: "location_off",
  [BleErrorCode.ServiceNotFound]: "malformed_reply",
  [BleErrorCode.CharacteristicNotFound]: "malformed_reply",
};

function convertError(cause: unknown): BoardError {
  if (cause instanceof BoardError) return cause;
  const reason = cause instanceof BleError ? REASONS_BY_ERROR_CODE[cause.errorCode] : undefined;
  return new BoardError(reason ?? "connection_failed", { cause });
}

function throwBoardError(cause: unknown): never {
  throw convertError(cause);
}

/** Stopping a scan or a connection rejects if it has already ended, which is the intended result. */
function ignoreCleanupError(): void {}

/**
 * Creating the manager shows the iOS permission dialog, so it waits for the first use. The library
 * keeps one instance. It gets no restore identifier, which needs the background Bluetooth mode.
 */
function getManager(): BleManager {
  return new BleManager();
}

async function requestAndroidPermissions(apiLevel: number): Promise<void> {
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } =
    PermissionsAndroid.PERMISSIONS;
  const results = await PermissionsAndroid.requestMultiple(
    apiLevel >= ANDROID_12_API_LEVEL ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT] : [ACCESS_FINE_LOCATION],
  );
  if (Object.values(results).some((result) => result !== PermissionsAndroid.RESULTS.GRANTED)) {
    throw new BoardError("permission_denied");
  }
}

/** iOS reports `Unknown` until the user has answered its permission dialog. */
function waitForKnownState(): Promise<State> {
  return new Promise((resolve) => {
    const subscription = getManager().onStateChange((state) => {
      if (state === State.Unknown || state === State.Resetting) return;
      subscription.remove();
      resolve(state);
    }, true);
  });
}

async function requestAccess(): Promise<void> {
  if (Platform.OS === "android") await requestAndroidPermissions(Platform.Version);
  const reason = REASONS_BY_STATE[await waitForKnownState()];
  if (reason) throw new BoardError(reason);
}

function convertDevice({ id, localName, name, rssi }: Device): NearbyBoard {
  // `name` is the system's cached name, and `localName` is the advertised one.
  return { id, name: localName ?? name, rssi: rssi === UNAVAILABLE_RSSI ? null : rssi };
}

function scan(onBoard: (board: NearbyBoard) => void, signal: AbortSignal): Promise<void> {
  const manager = getManager();
  return new Promise((resolve, reject) => {
    signal.addEventListener("abort", () => {
      manager.stopDeviceScan().catch(ignoreCleanupError);
      resolve();
    });
    manager
      .startDeviceScan([BOARD_UUIDS.service], SCAN_OPTIONS, (error, device) => {
        if (error) reject(error);
        else if (device) onBoard(convertDevice(device));
      })
      .catch(reject);
  });
}

async function connect(
  boardId: string,
  { onEvent, onDisconnect }: BoardConnectionListeners,
  signal: AbortSignal,
): Promise<BoardConnection> {
  const { service, info, command, event } = BOARD_UUIDS;
  const throwIfAborted = (): void => {
    if (signal.aborted) throw new BoardError("connection_failed");
  };

  await requestAccess();
  throwIfAborted();
  const manager = getManager();
  const cancelConnection = (): void =>
    void manager.cancelDeviceConnection(boardId).catch(ignoreCleanupError);
  signal.addEventListener("abort", cancelConnection);

  const device = await manager.connectToDevice(boardId, { timeout: CONNECT_TIMEOUT_MS });
  // An abort that came before the native call had nothing to cancel.
  if (signal.aborted) cancelConnection();
  throwIfAborted();
  await device.discoverAllServicesAndCharacteristics();
  // iOS negotiates the MTU itself and only reports it here. A refusal leaves the default.
  const { mtu } = await device.requestMTU(MAX_MTU).catch(() => device);
  throwIfAborted();

  const subscriptions = [
    device.onDisconnected((error) => onDisconnect(convertError(error))),
    device.monitorCharacteristicForService(service, event, (error, characteristic) => {
      if (error) onDisconnect(convertError(error));
      else onEvent(decodeBase64(characteristic?.value ?? ""));
    }),
  ];
  signal.addEventListener("abort", () => subscriptions.forEach(({ remove }) => remove()));

  return {
    mtu,
    readInfo: () =>
      device
        .readCharacteristicForService(service, info)
        .then(({ value }) => decodeBase64(value ?? ""), throwBoardError),
    async writeCommand(bytes) {
      await device
        .writeCharacteristicWithResponseForService(service, command, encodeBase64(bytes))
        .catch(throwBoardError);
    },
  };
}

export const bleBoardTransport: BoardTransport = {
  requestAccess: () => requestAccess().catch(throwBoardError),
  scan: (onBoard, signal) => scan(onBoard, signal).catch(throwBoardError),
  connect: (boardId, listeners, signal) =>
    connect(boardId, listeners, signal).catch(throwBoardError),
};
