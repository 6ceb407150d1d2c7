// Keeps a form from being sent twice, which would replace or use up a code. The pages also work without it.
const DOUBLE_TAP_MS = 3000;
let sentAt = -Infinity;

// Reloading now asks for the page again, not for another code.
window.history.replaceState(null, '', window.location.href);

document.addEventListener('submit', (event) => {
  if (event.timeStamp - sentAt < DOUBLE_TAP_MS) return event.preventDefault();
  sentAt = event.timeStamp;
});
