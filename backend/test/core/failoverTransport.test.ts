import { EventEmitter } from 'node:events';
import { jest } from '@jest/globals';
import { FailoverTransport } from '../../src/adapters/busTransport';

let primaryBroker, standbyBroker, sender, receiver;

function createTransport(broker: EventEmitter) {
  return {
    isConnected: true,
    async listen({ onMessage }) {
      broker.on('message', text => this.isConnected && onMessage(text));
    },
    send: async text => void broker.emit('message', text),
    close: async () => {},
  };
}

async function startProcess() {
  const primary = createTransport(primaryBroker);
  const transport = new FailoverTransport(primary, createTransport(standbyBroker));
  const state = { primary, transport, messages: [], gapCount: 0 };
  await transport.listen({
    onMessage: text => state.messages.push(text),
    onReconnect: () => state.gapCount++,
  });
  return state;
}

beforeEach(async () => {
  jest.useFakeTimers();
  primaryBroker = new EventEmitter();
  standbyBroker = new EventEmitter();
  sender = await startProcess();
  receiver = await startProcess();
  await jest.advanceTimersByTimeAsync(1000);
});

afterEach(() => jest.useRealTimers());

test('leaves the standby unused while every process is connected', async () => {
  standbyBroker.removeAllListeners();

  await sender.transport.send('hello');

  expect(receiver.messages).toEqual(['hello']);
});

test('delivers the message of a disconnected sender', async () => {
  sender.primary.isConnected = false;
  primaryBroker.removeAllListeners();

  await sender.transport.send('hello');

  expect(receiver.messages).toEqual(['hello']);
});

describe('while only the receiver is disconnected', () => {
  beforeEach(async () => {
    receiver.primary.isConnected = false;
    await jest.advanceTimersByTimeAsync(60_000);
  });

  test('it receives messages', async () => {
    await sender.transport.send('hello');

    expect(receiver.messages).toEqual(['hello']);
  });

  test('it alone reports one gap', () => {
    expect([sender.gapCount, receiver.gapCount]).toEqual([0, 1]);
  });

  test('its reconnection ends the failover', async () => {
    receiver.primary.isConnected = true;
    await jest.advanceTimersByTimeAsync(60_000);
    standbyBroker.removeAllListeners();

    await sender.transport.send('hello');

    expect(receiver.messages).toEqual(['hello']);
  });
});
