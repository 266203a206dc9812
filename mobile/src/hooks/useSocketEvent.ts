import { useEffect, useEffectEvent } from 'react';
import type { Schemas } from '../api/types';
import { useRuntime } from './useRuntime';

type SocketEvents = Schemas['ServerEvents'] & { connect: undefined };

/** Calls `handler` for `event` while the component is mounted. Queries follow changes without it. */
export function useSocketEvent<Event extends keyof SocketEvents>(
  event: Event,
  handler: (payload: SocketEvents[Event]) => void,
): void {
  const { socket } = useRuntime();
  const handleEvent = useEffectEvent(handler);
  useEffect(() => {
    const eventName: string = event;
    const listener = (payload: SocketEvents[Event]): void => handleEvent(payload);
    socket.on(eventName, listener);
    return () => void socket.off(eventName, listener);
  }, [socket, event]);
}
