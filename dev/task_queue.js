const tasks = [];
const channel = new MessageChannel();
channel.port1.onmessage = () => tasks.shift()();

/**
 * Runs `task` in a later turn of the event loop, in call order, as a message
 * between JavaScript and native code. Unlike a timer, it is never throttled.
 */
export function postTask(task) {
  tasks.push(task);
  channel.port2.postMessage(null);
}
