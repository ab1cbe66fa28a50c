import { io } from "socket.io-client";

import { PostDecidedEvent } from "@/lib/api/generated/schemas";

export type DecisionSubscription = {
  apiUrl: string;
  token: string;
  onDecision: (event: PostDecidedEvent) => void;
  /** Runs on each connection. Decisions made while disconnected are not delivered. */
  onConnect: () => void;
};

export type LiveUpdates = {
  /** Opens a socket for the member's posts. Returns a function that closes it. */
  subscribeToDecisions(subscription: DecisionSubscription): () => void;
};

export const socketLiveUpdates: LiveUpdates = {
  subscribeToDecisions({ apiUrl, token, onDecision, onConnect }) {
    // Long polling needs sticky sessions, which a server with several workers lacks.
    const socket = io(apiUrl, { auth: { token }, transports: ["websocket"], forceNew: true });
    socket.on("connect", onConnect);
    socket.on("postDecided", (payload: unknown) => {
      const event = PostDecidedEvent.safeParse(payload).data;
      if (event) onDecision(event);
    });
    return () => void socket.disconnect();
  },
};
