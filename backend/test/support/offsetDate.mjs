// Preloaded into a spawned server. Shifts its system time by CLOCK_OFFSET_MS, and later by each IPC message.
const SystemDate = Date;
let offsetMs = Number(process.env.CLOCK_OFFSET_MS ?? 0);

globalThis.Date = class extends SystemDate {
  constructor(...values) {
    super(...(values.length > 0 ? values : [SystemDate.now() + offsetMs]));
  }

  static now() {
    return SystemDate.now() + offsetMs;
  }
};

process.on('message', (newOffsetMs) => {
  offsetMs = newOffsetMs;
  process.send(offsetMs);
});
