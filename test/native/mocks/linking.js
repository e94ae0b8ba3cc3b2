jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  clearInitialURL: jest.fn(),
  getLinkingURL: jest.fn(() => null),
}));
