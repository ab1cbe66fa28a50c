// Keeps the queue page current. Every action is a plain form, so the page works without this.

const REFRESH_INTERVAL_MS = 30_000;
const RECONNECT_DELAY_MS = 3_000;

// The Socket.IO packets that a receive-only WebSocket client needs (protocol revision 5).
const OPEN_PACKET = "0";
const PING_PACKET = "2";
const PONG_PACKET = "3";
const CONNECT_PACKET = "40/moderation,";
const EVENT_PACKET = "42/moderation,";

const itemList = document.getElementById("items");
const connectionStatus = document.getElementById("connection");
let isRefreshing = false;
let isRefreshQueued = false;

function showConnection(isLive) {
  connectionStatus.textContent = isLive ? "Live" : "Reconnecting…";
  connectionStatus.classList.toggle("live", isLive);
}

/** Updates items in place and appends new ones, so typed reasons and button positions are kept. */
function mergePage(page) {
  document.getElementById("summary").replaceWith(page.getElementById("summary"));
  for (const item of itemList.children) {
    const currentItem = page.getElementById(item.id);
    if (currentItem) {
      item.dataset.urgency = currentItem.dataset.urgency;
      item.querySelector(".badges").replaceWith(currentItem.querySelector(".badges"));
      currentItem.remove();
    } else {
      item.classList.add("closed");
      item.querySelector(":popover-open")?.hidePopover();
    }
  }
  itemList.append(...page.getElementById("items").children);
}

/** Runs one request at a time, so an older response never overwrites a newer one. */
async function refreshQueue() {
  isRefreshQueued = isRefreshing;
  if (isRefreshing) return;
  isRefreshing = true;
  try {
    const response = await fetch(location.href);
    if (response.redirected) location.assign(response.url);
    else if (response.ok)
      mergePage(new DOMParser().parseFromString(await response.text(), "text/html"));
  } finally {
    isRefreshing = false;
    if (isRefreshQueued) refreshQueue();
  }
}

function connectSocket() {
  const origin = location.origin.replace(/^http/, "ws");
  const socket = new WebSocket(`${origin}/socket.io/?EIO=4&transport=websocket`);
  socket.addEventListener("message", ({ data: packet }) => {
    if (packet.startsWith(OPEN_PACKET)) socket.send(CONNECT_PACKET);
    if (packet === PING_PACKET) socket.send(PONG_PACKET);
    if (packet.startsWith(CONNECT_PACKET) || packet.startsWith(EVENT_PACKET)) {
      showConnection(true);
      refreshQueue();
    }
  });
  socket.addEventListener("close", () => {
    showConnection(false);
    setTimeout(connectSocket, RECONNECT_DELAY_MS);
  });
}

connectSocket();
// The interval updates the waiting times, and covers events that a Redis outage drops.
setInterval(refreshQueue, REFRESH_INTERVAL_MS);
