import { useEffect, useRef, useState } from 'react';
import { useRuntime } from '../useRuntime';
import { useSocketEvent } from '../useSocketEvent';

const ANNOUNCE_INTERVAL_MS = 3000;
const TYPING_TIMEOUT_MS = 5000;

/** Returns a function to call on every keystroke. */
export function useAnnounceTyping(conversationId: string): () => void {
  const { socket } = useRuntime();
  const announcedAt = useRef(0);
  return () => {
    if (!socket.connected || Date.now() - announcedAt.current < ANNOUNCE_INTERVAL_MS) return;
    announcedAt.current = Date.now();
    socket.emit('typing', { conversationId });
  };
}

export function useTypingPersonIds(conversationId: string): string[] {
  const [expiries, setExpiries] = useState<Record<string, number>>({});

  useSocketEvent('typing', (activity) => {
    if (activity.conversationId !== conversationId) return;
    const expiresAt = Date.now() + TYPING_TIMEOUT_MS;
    setExpiries((current) => ({ ...current, [activity.personId]: expiresAt }));
  });

  useSocketEvent('message:new', (message) => {
    if (message.conversationId !== conversationId) return;
    setExpiries((current) =>
      Object.fromEntries(Object.entries(current).filter(([id]) => id !== message.senderPersonId)),
    );
  });

  useEffect(() => {
    const nextExpiry = Math.min(...Object.values(expiries));
    if (nextExpiry === Infinity) return undefined;
    const remaining = Object.fromEntries(Object.entries(expiries).filter(([, expiresAt]) => expiresAt > nextExpiry));
    const timer = setTimeout(() => setExpiries(remaining), nextExpiry - Date.now());
    return () => clearTimeout(timer);
  }, [expiries]);

  return Object.keys(expiries);
}
