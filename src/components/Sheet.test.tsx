import {act, render, screen} from '@testing-library/react-native';
import i18next from 'i18next';
import {initReactI18next} from 'react-i18next';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
// Compiles the lazily loaded libraries outside the test timeout.
import './internal/SheetPanel';
import {Sheet} from './Sheet';

const INSETS = {top: 0, right: 0, bottom: 0, left: 0};

function SiblingSheets({openTitle}) {
  return (
    <SafeAreaInsetsContext value={INSETS}>
      {['Actions', 'Confirm'].map(title => (
        <Sheet
          key={title}
          title={openTitle}
          isOpen={title === openTitle}
          onClose={jest.fn()}
        />
      ))}
    </SafeAreaInsetsContext>
  );
}

beforeAll(() => i18next.use(initReactI18next).init({lng: 'en', resources: {}}));

beforeEach(async () => {
  // The sheet library warns that the test renderer has no native scroll view.
  jest.spyOn(console, 'warn').mockImplementation();
  jest.useFakeTimers();
  render(<SiblingSheets openTitle="Actions" />);
  await screen.findByText('Actions');
});

test('keeps its last content while closing', () => {
  screen.rerender(<SiblingSheets openTitle="" />);
  expect(screen.getByText('Actions')).toBeOnTheScreen();
});

test('opens only after a sibling has closed', async () => {
  screen.rerender(<SiblingSheets openTitle="Confirm" />);
  expect(screen.queryByText('Confirm')).toBeNull();

  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(screen.getByText('Confirm')).toBeOnTheScreen();
  expect(screen.queryByText('Actions')).toBeNull();
});
