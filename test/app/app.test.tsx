import { once } from 'node:events';
import { createServer } from 'node:http';
import { screen, userEvent } from '@testing-library/react-native';
import { renderApp } from './support/renderApp';

const unavailableServer = createServer((_request, response) => response.writeHead(503).end());

beforeAll(() => once(unavailableServer.listen(0, '127.0.0.1'), 'listening'));

afterAll(() => unavailableServer.close().closeAllConnections());

function getServerUrl() {
  return `http://127.0.0.1:${unavailableServer.address().port}`;
}

test('opens on Welcome while the server is unavailable', async () => {
  renderApp(getServerUrl());
  expect(await screen.findByRole('heading', { name: /Find your people/ })).toBeOnTheScreen();
});

test('navigates from Welcome to the e-mail form', async () => {
  renderApp(getServerUrl());
  await userEvent.press(await screen.findByRole('button', { name: 'Continue with e-mail' }));
  expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen();
});
