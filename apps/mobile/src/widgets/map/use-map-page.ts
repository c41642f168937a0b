import type { StreetTiles } from "@watch/client-core/features/map/street-tiles";
import type { MapPoint, MapScene, MessageFromMap, MessageToMap } from "@watch/shared/contracts/map-page";
import { fromByteArray } from "base64-js";
import { type RefObject, useEffect, useRef, useState } from "react";
import type { MapFrameHandle } from "@/device/controls/MapFrame";

type Listeners = { onPinsPress?: (ids: string[]) => void; onPick?: (point: MapPoint) => void };

type MapPage = {
  frame: RefObject<MapFrameHandle | null>;
  onMessage: (text: string) => void;
  pickCentre: () => void;
  showAll: () => void;
  pinsOutside: number;
  /** The last try to place the pin was refused. */
  tooFarOut: boolean;
};

/** Sends the scene to the map page, and handles its messages and tile requests. */
export function useMapPage(
  scene: MapScene,
  tiles: StreetTiles | null | undefined,
  listeners: Listeners,
): MapPage {
  const frame = useRef<MapFrameHandle>(null);
  const [pageLoads, setPageLoads] = useState(0);
  const [pinsOutside, setPinsOutside] = useState(0);
  const [refusedIn, setRefusedIn] = useState<string>();
  const sceneMessage = JSON.stringify({ type: "scene", scene } satisfies MessageToMap);

  useEffect(() => {
    if (pageLoads > 0) frame.current?.post(sceneMessage);
  }, [pageLoads, sceneMessage]);

  function send(message: MessageToMap): void {
    frame.current?.post(JSON.stringify(message));
  }

  async function sendBytes(requestId: number, offset: number, length: number): Promise<void> {
    const bytes = await tiles?.read(offset, length).catch(() => undefined);
    send({ type: "bytes", requestId, base64: bytes ? fromByteArray(bytes) : null });
  }

  function onMessage(text: string): void {
    const message = JSON.parse(text) as MessageFromMap;
    if (message.type === "ready") setPageLoads((loads) => loads + 1);
    else if (message.type === "read") void sendBytes(message.requestId, message.offset, message.length);
    else if (message.type === "pins-pressed") listeners.onPinsPress?.(message.ids);
    else if (message.type === "pins-outside") setPinsOutside(message.count);
    else if (message.type === "too-far-out") setRefusedIn(sceneMessage);
    // Anything else in a browser may post messages too, such as an extension.
    else if ("point" in message) listeners.onPick?.(message.point);
  }

  return {
    frame,
    onMessage,
    pickCentre: () => send({ type: "pick-centre" }),
    showAll: () => send({ type: "show-all" }),
    pinsOutside,
    tooFarOut: refusedIn === sceneMessage,
  };
}
