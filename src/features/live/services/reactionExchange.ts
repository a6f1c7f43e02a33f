import {
  MAX_REACTIONS_PER_PUSH,
  REACTION_KINDS,
  type ReactionCounts,
  type ReactionKind,
} from '@afterglow/contract/live';

const PUSH_DELAY_MS = 250;

export interface ReactionBurst {
  kind: ReactionKind;
  count: number;
  isOwn: boolean;
}

type BurstListener = (burst: ReactionBurst) => void;

/** Shows the user's taps at once, sends them in groups, and removes their echo from the room's. */
export class ReactionExchange {
  private readonly listeners = new Set<BurstListener>();
  private readonly unsentCounts: ReactionCounts = {};
  private readonly expectedEchoCounts: ReactionCounts = {};

  constructor(
    private readonly pushReactions: (payload: {
      kind: ReactionKind;
      count: number;
    }) => Promise<void>,
  ) {}

  subscribe(listener: BurstListener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  sendReaction(kind: ReactionKind): void {
    const unsentCount = this.unsentCounts[kind] ?? 0;
    if (unsentCount === 0) setTimeout(() => this.pushUnsent(kind), PUSH_DELAY_MS);
    this.unsentCounts[kind] = Math.min(unsentCount + 1, MAX_REACTIONS_PER_PUSH);
    this.emitBurst({ kind, count: 1, isOwn: true });
  }

  receiveCounts(counts: ReactionCounts): void {
    for (const kind of REACTION_KINDS) {
      const totalCount = counts[kind] ?? 0;
      const count = totalCount - this.consumeEcho(kind, totalCount);
      if (count > 0) this.emitBurst({ kind, count, isOwn: false });
    }
  }

  private pushUnsent(kind: ReactionKind): void {
    const count = this.unsentCounts[kind] ?? 0;
    this.unsentCounts[kind] = 0;
    this.expectedEchoCounts[kind] = (this.expectedEchoCounts[kind] ?? 0) + count;
    // A lost reaction is not worth an error message.
    this.pushReactions({ kind, count }).catch(() => this.consumeEcho(kind, count));
  }

  private consumeEcho(kind: ReactionKind, maxCount: number): number {
    const expectedCount = this.expectedEchoCounts[kind] ?? 0;
    const echoCount = Math.min(expectedCount, maxCount);
    this.expectedEchoCounts[kind] = expectedCount - echoCount;
    return echoCount;
  }

  private emitBurst(burst: ReactionBurst): void {
    for (const listener of this.listeners) listener(burst);
  }
}
