import { NavigationContainer } from '@react-navigation/native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, render, screen } from '@testing-library/react-native';
import { getAnimatedStyle, setUpTests } from 'react-native-reanimated';
import { setDevice } from '#shared/device';
import { sessionStore } from '#shared/session';
import { GIFTS } from '../../backend/src/modules/coins/catalog';
import { getGiftDesign } from '../../src/features/coins/components/giftDesigns';
import { GiftPlayer } from '../../src/features/coins/components/GiftPlayer';
import { WalletScreen } from '../../src/features/coins/screens/WalletScreen';

setUpTests();
jest.useFakeTimers();

function listLayerStyles() {
  return screen.root
    .findAll(node => typeof node.type === 'string' && node.props.jestAnimatedStyle)
    .map(layer => JSON.stringify(getAnimatedStyle(layer)));
}

test('each gift in the catalog has its own animation', () => {
  expect(new Set(GIFTS.map(gift => getGiftDesign(gift).Animation)).size).toBe(GIFTS.length);
});

test.each(GIFTS)('$name animates on the phone renderer', gift => {
  render(<GiftPlayer gift={gift} hasBacklog={false} onFinish={jest.fn()} />);
  const initialStyles = listLayerStyles();
  act(() => jest.advanceTimersByTime(200));
  expect(listLayerStyles()).not.toEqual(initialStyles);
});

test("a gift that is newer than the app plays under the server's name", () => {
  const gift = { id: 'aurora', name: 'Aurora', coinPrice: 900, animationKey: 'aurora' };
  render(<GiftPlayer gift={gift} hasBacklog={false} onFinish={jest.fn()} />);
  expect(screen.getByLabelText('Aurora')).toBeOnTheScreen();
});

test('without Billing, the wallet says that coins cannot be bought', () => {
  setDevice({});
  sessionStore.setState({ user: { isOnboarded: true, coinBalance: 0 } });
  const idleClient = new QueryClient({ defaultOptions: { queries: { enabled: false } } });
  render(
    <QueryClientProvider client={idleClient}>
      <NavigationContainer>
        <WalletScreen route={{}} />
      </NavigationContainer>
    </QueryClientProvider>,
  );
  expect(screen.getByText(/Coins can’t be bought in this build/)).toBeOnTheScreen();
});
