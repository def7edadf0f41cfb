import { EventEmitter } from 'node:events';

/** An in-process `RealtimeChannel`. The test plays the server with `emitMessage` and `setStatus`. */
export function createFakeRealtimeChannel() {
  const emitter = new EventEmitter();
  const sentMessages = [];
  let status = 'connected';

  function setStatus(newStatus) {
    status = newStatus;
    emitter.emit('status', status);
    if (status === 'connected') emitter.emit('message', { type: 'ready' });
  }

  function addListener(eventName, listener) {
    emitter.on(eventName, listener);
    return () => void emitter.off(eventName, listener);
  }

  return {
    sentMessages,
    setStatus,
    emitMessage: (message) => void emitter.emit('message', message),
    open: () => setStatus('connected'),
    close: () => setStatus('closed'),
    sendMessage(message) {
      if (status === 'connected') sentMessages.push(message);
      return status === 'connected';
    },
    getStatus: () => status,
    subscribeToMessages: (listener) => addListener('message', listener),
    subscribeToStatus: (listener) => addListener('status', listener),
  };
}
