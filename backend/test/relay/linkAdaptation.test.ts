import { jest } from '@jest/globals';
import { AudioSender } from '../../src/relay/egress/audioSender';
import { BandwidthProbe } from '../../src/relay/egress/bandwidthProbe';
import { DelayQueue } from '../../src/relay/egress/delayQueue';
import { LayerSelector } from '../../src/relay/egress/layerSelector';
import { LinkMonitor } from '../../src/relay/egress/linkMonitor';
import { PlayoutDelay } from '../../src/relay/egress/playoutDelay';
import { LossTracker } from '../../src/relay/ingress/lossTracker';
import { RtpTemplate } from '../../src/relay/rtp/rtpTemplate';

describe('LayerSelector', () => {
  function createCongestedSelector() {
    const selector = new LayerSelector();
    selector.recordCongestion(0);
    return selector;
  }

  test('probes with a rising bitrate after the backoff', () => {
    const selector = createCongestedSelector();
    expect([3000, 6500, 9500].map(nowMs => selector.getProbeFraction(nowMs))).toEqual([0, 0.5, 1]);
  });

  test('returns to the large video after a whole probe without congestion', () => {
    const selector = createCongestedSelector();
    expect([9999, 10_000].map(nowMs => selector.getLayer(nowMs))).toEqual(['small', 'large']);
  });

  test('doubles the backoff after a failed probe', () => {
    const selector = createCongestedSelector();
    selector.recordCongestion(5000);
    expect([13_000, 14_000].map(nowMs => selector.getProbeFraction(nowMs))).toEqual([0, 0.2]);
  });
});

describe('LinkMonitor', () => {
  const onCongestion = jest.fn();
  let monitor: LinkMonitor;
  beforeEach(() => {
    monitor = new LinkMonitor(onCongestion.mockClear());
  });

  function sendPackets(lossInterval: number) {
    for (let index = 1; index <= 400; index++) {
      monitor.recordSentPacket();
      if (index % lossInterval === 0) monitor.recordLoss(1, 0);
    }
  }

  function recordRoundTrip(sentAtMs: number, rttMs: number) {
    monitor.recordSenderReport(sentAtMs, sentAtMs);
    monitor.recordReceiverReport({ lsr: sentAtMs, dlsr: 65_536 }, sentAtMs + rttMs + 1000);
  }

  test('5% loss is not congestion', () => {
    sendPackets(20);
    expect(onCongestion).not.toHaveBeenCalled();
  });

  test('25% loss is congestion', () => {
    sendPackets(4);
    expect(onCongestion).toHaveBeenCalled();
  });

  test('a long but steady round trip is not congestion', () => {
    recordRoundTrip(1000, 700);
    recordRoundTrip(2000, 750);
    expect(onCongestion).not.toHaveBeenCalled();
  });

  test('a growing queue is congestion without any loss', () => {
    recordRoundTrip(1000, 50);
    recordRoundTrip(2000, 700);
    expect(onCongestion).toHaveBeenCalled();
  });

  test('a link needs a repair delay only for a while after a loss', () => {
    recordRoundTrip(1000, 200);
    monitor.recordLoss(1, 3000);
    expect([4000, 30_000].map(nowMs => monitor.repairDelay.getDelayMs(nowMs))).toEqual([550, 0]);
  });
});

describe('BandwidthProbe', () => {
  test('paces packets at the requested bitrate', () => {
    const probe = new BandwidthProbe();
    const sequenceNumbers = Array.from({ length: 20 }, (_, index) =>
      probe.reservePackets(1000, 800_000, (index + 1) * 50),
    );
    expect(sequenceNumbers.flat()).toHaveLength(100);
  });

  test('reports an acknowledgement that takes much longer than the first', () => {
    const probe = new BandwidthProbe();
    const isDelayed = (sentAtMs: number, rttMs: number) =>
      probe.recordAcknowledgement(
        probe.reservePackets(1000, 800_000, sentAtMs)[0],
        sentAtMs + rttMs,
      );
    expect([isDelayed(100, 200), isDelayed(200, 230), isDelayed(300, 400)]).toEqual([
      false,
      false,
      true,
    ]);
  });
});

test('PlayoutDelay encodes a gradually rising minimum in units of 10 ms', () => {
  const playoutDelay = new PlayoutDelay(5);
  playoutDelay.stepTowards(550, 1000);
  // Id 5 and length 3, then 20 and 1,000 in 12 bits each.
  expect(playoutDelay.extension).toBe(0x52_014_3e8);
});

test('DelayQueue releases a retransmitted packet in sequence order', () => {
  const queue = new DelayQueue();
  queue.addPacket({ index: 1, receivedAtMs: 20 });
  queue.addPacket({ index: 3, receivedAtMs: 60 });
  queue.addPacket({ index: 2, receivedAtMs: 250, isLate: true });
  expect(queue.takePacketsReceivedUntil(40).map(packet => packet.index)).toEqual([1, 2]);
});

describe('LossTracker', () => {
  function createTracker(sequenceNumbers: number[]) {
    const tracker = new LossTracker();
    for (const sequenceNumber of sequenceNumbers) tracker.recordPacket(sequenceNumber, 0);
    return tracker;
  }

  test('finds a gap across the wrap-around', () => {
    expect(createTracker([65_534, 1]).takeDueNacks(0)).toEqual([65_535, 0]);
  });

  test('stops requesting a packet that has arrived', () => {
    expect(createTracker([1, 4, 2]).takeDueNacks(0)).toEqual([3]);
  });

  test('repeats a request only after its interval', () => {
    const tracker = createTracker([1, 3]);
    expect([0, 50, 100].map(nowMs => tracker.takeDueNacks(nowMs))).toEqual([[2], [], [2]]);
  });

  test('drops a duplicate', () => {
    expect(createTracker([1, 3, 2]).recordPacket(2, 0)).toBeUndefined();
  });

  test('requests only the end of a very long gap', () => {
    expect(createTracker([1, 30_000]).takeDueNacks(0)).toHaveLength(256);
  });
});

describe('AudioSender', () => {
  function createSender() {
    const sentSequenceNumbers = [];
    const offered = { codecs: [{ name: 'opus', payloadType: 111 }] };
    const sender = new AudioSender(offered, packet =>
      sentSequenceNumbers.push(packet.readUInt16BE(2)),
    );
    const source = { clockRate: 48_000, findPacket: () => ({ isLate: false }) };
    function forwardPackets(indexes: number[]) {
      for (const index of indexes) {
        const template = new RtpTemplate(Buffer.of(1), false);
        sender.forwardPacket(
          { source, index, template, timestamp: index * 960, receivedAtMs: index * 20 },
          0,
        );
      }
    }
    return { sender, sentSequenceNumbers, forwardPackets };
  }

  test('sends each packet twice after the viewer reports a loss', () => {
    const { sender, sentSequenceNumbers, forwardPackets } = createSender();
    forwardPackets([1, 2]);
    sender.handleRtcp(
      { type: 'nack', ssrc: sender.section.sendSsrcs[0], sequenceNumbers: [1] },
      40,
    );
    forwardPackets([3, 4]);
    expect(sentSequenceNumbers).toEqual([1, 2, 2, 3, 3, 4]);
  });

  test('passes a short gap on, and closes the gap of a mute', () => {
    const { sentSequenceNumbers, forwardPackets } = createSender();
    forwardPackets([1, 3, 40_000]);
    expect(sentSequenceNumbers).toEqual([1, 3, 4]);
  });
});
