import { EventEmitter } from 'node:events';
import { waitUntil } from '../../../test/support/waitUntil';
import { FailoverTransport } from '../../src/adapters/busTransport';
import { createLogger } from '../../src/logger';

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
  const transport = new FailoverTransport(
    primary,
    createTransport(standbyBroker),
    createLogger('silent'),
  );
  const state = { primary, transport, messages: [], gapCount: 0 };
  await transport.listen({
    onMessage: text => state.messages.push(text),
    onReconnect: () => state.gapCount++,
  });
  return state;
}

beforeEach(async () => {
  primaryBroker = new EventEmitter();
  standbyBroker = new EventEmitter();
  sender = await startProcess();
  receiver = await startProcess();
});

afterEach(() => Promise.all([sender.transport.close(), receiver.transport.close()]));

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

test('delivers to a disconnected receiver once it has reported a gap', async () => {
  receiver.primary.isConnected = false;
  await waitUntil(() => receiver.gapCount === 1);

  await sender.transport.send('hello');

  expect(receiver.messages).toEqual(['hello']);
});
