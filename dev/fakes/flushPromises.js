/* global MessageChannel */

// A port message is a macrotask that Jest's fake timers do not replace and that browsers do not clamp.
const {port1: receiver, port2: sender} = new MessageChannel();
const pendingResolvers = [];

const resolveNext = () => {
  pendingResolvers.shift()();
  if (pendingResolvers.length === 0) {
    // A port with a handler keeps Node running.
    receiver.onmessage = null;
  }
};

/** Resolves after every promise chain that waits for no timer has settled. */
export const flushPromises = () =>
  new Promise(resolve => {
    pendingResolvers.push(resolve);
    receiver.onmessage = resolveNext;
    sender.postMessage(null);
  });
