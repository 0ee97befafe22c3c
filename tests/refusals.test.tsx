import { launch } from './support/app';

const at = (top, height) => (report) => report(0, top, 390, height);

// React Native's views outlive a test, and so would their given measurements.
const measurers = [];
afterEach(() => measurers.forEach((measurer) => measurer.mockReset()));

test('a marked field below the fold is scrolled to and spoken, each time that its form is sent', async () => {
  const app = launch();
  await app.type('Email', 'not an address');
  // Nothing is laid out here, so the phone's measurements are given: 400 points of a longer form show.
  const { AccessibilityInfo, ScrollView, View } = jest.requireActual('react-native');
  const { getNativeScrollRef, getInnerViewRef, scrollTo } = ScrollView.prototype;
  const { measureInWindow } = View.prototype;
  measurers.push(getNativeScrollRef, getInnerViewRef, measureInWindow);
  getNativeScrollRef.mockReturnValue({ measureInWindow: at(100, 400) });
  getInnerViewRef.mockReturnValue({ measureInWindow: at(100, 1200) });
  measureInWindow.mockImplementation(at(900, 20));

  for (const times of [1, 2]) {
    await app.tap('Send code');
    await app.waitFor(() => expect(scrollTo).toHaveBeenCalledTimes(times), { timeout: 10_000 });
  }
  const [{ y }] = scrollTo.mock.lastCall;
  expect([900 - y > 100, 920 - y < 500]).toEqual([true, true]);
  const spoken = AccessibilityInfo.announceForAccessibility.mock.calls.flat();
  expect(spoken.filter((words) => words.startsWith('Email: '))).toHaveLength(2);
});
