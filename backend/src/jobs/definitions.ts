/** Names a kind of job and fixes its payload type. Stored rows carry the name, so it never changes. */
export interface JobType<Payload> {
  name: string;
  /** How many asynchronous jobs of this type may run at once, if not the runner's default. */
  concurrency?: number;
  /** Exists only at compile time. */
  payloadType?: Payload;
}

/** Names a domain event that other features can `subscribe` to. */
export type EventType<Payload> = JobType<Payload>;

export type EventPayload<Event> = Event extends EventType<infer Payload> ? Payload : never;

export function defineJob<Payload>(name: string, options: { concurrency?: number } = {}): JobType<Payload> {
  return { name, ...options };
}

export function defineEvent<Payload>(name: string): EventType<Payload> {
  return { name };
}
