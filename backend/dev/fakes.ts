import type { Clock } from '../src/clock.js';
import type { Mail, MailGateway } from '../src/gateways/mail.js';
import type { PushGateway, PushPayload } from '../src/gateways/push.js';

export interface AdjustableClock extends Clock {
  /** Freezes the clock at an ISO instant; null returns to real time. */
  freeze(instant: string | null): void;
}

export function createAdjustableClock(): AdjustableClock {
  let frozenInstant: string | null = null;
  return {
    now: () => (frozenInstant ? new Date(frozenInstant) : new Date()),
    freeze(instant) {
      frozenInstant = instant;
    },
  };
}

export interface FakeMailGateway extends MailGateway {
  sent: Mail[];
}

export function createFakeMailGateway(): FakeMailGateway {
  const sent: Mail[] = [];
  return { sent, send: async (mail) => void sent.push(mail) };
}

export interface FakePushGateway extends PushGateway {
  registeredTokens: string[];
  sent: { userId: string; payload: PushPayload }[];
}

/** Records every call and passes it on to `delegate`. */
export function createFakePushGateway(delegate: PushGateway): FakePushGateway {
  const fake: FakePushGateway = {
    registeredTokens: [],
    sent: [],
    register(token) {
      fake.registeredTokens.push(token);
      delegate.register(token);
    },
    send(userId, payload) {
      fake.sent.push({ userId, payload });
      delegate.send(userId, payload);
    },
  };
  return fake;
}
