const listeners = new Set<(state: string) => void>();

export const fakeAppState = {
  currentState: 'active',
  addEventListener(_type, listener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
};

export function changeAppState(state: 'active' | 'inactive' | 'background'): void {
  fakeAppState.currentState = state;
  listeners.forEach(listener => listener(state));
}

export function resetAppState(): void {
  fakeAppState.currentState = 'active';
  listeners.clear();
}
