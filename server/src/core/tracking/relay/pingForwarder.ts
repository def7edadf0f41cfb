import type { EventBus, ForwardedPing } from '../../../ports/EventBus';

/** Pings of all rides share one statement in this time. */
const FORWARDING_DELAY_MS = 100;
/** A ping takes at most 370 bytes of an event's 8,000. */
const MAX_PINGS_PER_EVENT = 20;

export interface PingForwarder {
  forwardPing(ping: ForwardedPing): void;
  discardPings(rideId: string, userId: string): void;
}

/** Passes the pings that this instance accepts to the other instances. */
export function createPingForwarder(eventBus: EventBus): PingForwarder {
  let queuedPings: ForwardedPing[] = [];

  function broadcastPings(): void {
    const eventCount = Math.ceil(queuedPings.length / MAX_PINGS_PER_EVENT);
    eventBus.broadcastEvents(
      Array.from({ length: eventCount }, () => ({
        type: 'pings_received',
        pings: queuedPings.splice(0, MAX_PINGS_PER_EVENT),
      })),
    );
  }

  return {
    forwardPing(ping) {
      if (queuedPings.push(ping) === 1) setTimeout(broadcastPings, FORWARDING_DELAY_MS).unref();
    },
    discardPings(rideId, userId) {
      queuedPings = queuedPings.filter((ping) => ping.rideId !== rideId || ping.userId !== userId);
    },
  };
}
