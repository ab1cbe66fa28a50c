// Keeps the queue page current. Every action is a plain form, so the page works without this.

const POLL_INTERVAL_MS = 2_000;
const REQUEST_TIMEOUT_MS = 15_000;

const itemList = document.getElementById("items");
const connectionStatus = document.getElementById("connection");

function showConnection(isLive) {
  const text = isLive ? "Live" : "Reconnecting…";
  // A screen reader announces every assignment.
  if (connectionStatus.textContent !== text) connectionStatus.textContent = text;
  connectionStatus.classList.toggle("live", isLive);
}

/** Updates items in place and appends new ones, so typed reasons and button positions are kept. */
function mergeContent(content) {
  document.getElementById("summary").replaceWith(content.getElementById("summary"));
  for (const item of itemList.children) {
    const currentItem = content.getElementById(item.id);
    item.classList.toggle("closed", currentItem === null);
    if (currentItem) {
      item.dataset.urgency = currentItem.dataset.urgency;
      item.querySelector(".badges").replaceWith(currentItem.querySelector(".badges"));
      currentItem.remove();
    } else {
      item.querySelector(":popover-open")?.hidePopover();
    }
  }
  itemList.append(...content.getElementById("items").children);
}

/** The server answers 204 if nothing changed, and redirects to sign-in if the session ended. */
async function pollQueue() {
  try {
    const response = await fetch(document.getElementById("summary").dataset.updatesUrl, {
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (response.redirected) location.assign(response.url);
    else if (response.status === 200)
      mergeContent(new DOMParser().parseFromString(await response.text(), "text/html"));
    showConnection(response.ok);
  } catch {
    showConnection(false);
  }
  setTimeout(pollQueue, POLL_INTERVAL_MS);
}

pollQueue();
