import { useEffect, useEffectEvent } from 'react';
import { useRuntime } from './useRuntime';

/** Listens to a server event, or to "connect", while the component is mounted. */
export function useSocketEvent<Payload = void>(event: string, handler: (payload: Payload) => void): void {
  const { socket } = useRuntime();
  const handleEvent = useEffectEvent(handler);
  useEffect(() => {
    const listener = (payload: Payload): void => handleEvent(payload);
    socket.on(event, listener);
    return () => void socket.off(event, listener);
  }, [socket, event]);
}
