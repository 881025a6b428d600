import {screen} from '@testing-library/react-native';
import {
  LIVE_STATE,
  NOW,
  PASS,
  RESULT,
  TOURNAMENT,
  USER,
} from '../fakes/records';
import {createPage, RESPONSES} from '../fakes/responses';
import {renderApp} from './support/renderApp';

const TOURNAMENT_PATH = `tournaments/${TOURNAMENT.id}`;
const STARTED_TOURNAMENT = {...TOURNAMENT, startAt: NOW};

test.each([
  ['Registered', {state: 'registered'}, TOURNAMENT],
  ['Checked in', {state: 'checked_in'}, TOURNAMENT],
  ['You are playing', {state: 'checked_in'}, STARTED_TOURNAMENT],
  ['You are out', {state: 'checked_in', place: 2}, STARTED_TOURNAMENT],
])(
  'a schedule card reads "%s" for the pass %j',
  async (expectedText, passFields, tournament) => {
    await renderApp('', {
      responses: {
        listTournaments: createPage(tournament),
        listMyPasses: createPage({...PASS, ...passFields, tournament}),
      },
    });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

test('a schedule card hides its seat bar from screen readers', async () => {
  await renderApp();

  expect(
    screen.getByLabelText('Seats taken', {includeHiddenElements: true}),
  ).not.toBeVisible();
});

test('the pass of a checked-in player shows the seat', async () => {
  await renderApp(`${TOURNAMENT_PATH}/pass`, {
    responses: {
      listMyPasses: createPage({...PASS, state: 'checked_in'}),
      getLiveState: {
        ...LIVE_STATE,
        ownEntry: {
          tableNumber: 3,
          seatNumber: 5,
          place: null,
          securedPoints: 0,
        },
      },
    },
  });

  expect(screen.getByText('Table 3, seat 5')).toBeOnTheScreen();
});

test('a visitor sees no live figures before the start', async () => {
  await renderApp(TOURNAMENT_PATH);

  expect(screen.getByText('Blind structure')).toBeOnTheScreen();
  expect(screen.queryByText('Players left')).toBeNull();
});

test('a visitor sees the live figures from the start', async () => {
  await renderApp(TOURNAMENT_PATH, {
    responses: {getTournament: STARTED_TOURNAMENT},
  });

  expect(screen.getByText('Players left')).toBeOnTheScreen();
});

describe('an eliminated player', () => {
  function renderTournament(tournamentFields = {}) {
    return renderApp(TOURNAMENT_PATH, {
      responses: {
        getTournament: {...STARTED_TOURNAMENT, ...tournamentFields},
        listMyPasses: createPage({...PASS, state: 'checked_in', place: 2}),
      },
    });
  }

  test('is told the re-entry deadline', async () => {
    await renderTournament();

    expect(screen.getByText(/re-enter until\s21:00/)).toBeOnTheScreen();
  });

  test('is offered no re-entry after late registration', async () => {
    await renderTournament({lateRegEndAt: NOW});

    expect(screen.getByText('You are out')).toBeOnTheScreen();
    expect(screen.queryByText(/re-enter until/)).toBeNull();
  });
});

describe('a finished tournament', () => {
  function renderResults(summaryFields = {}) {
    return renderApp(TOURNAMENT_PATH, {
      responses: {
        getTournament: {...TOURNAMENT, status: 'finished'},
        listResults: {
          ...RESPONSES.listResults,
          ownResult: {...RESULT, userId: USER.id, place: 2, points: 98},
          summary: {...RESPONSES.listResults.summary, ...summaryFields},
        },
      },
    });
  }

  test("shows the player's own place and points", async () => {
    await renderResults();

    expect(screen.getByText('2nd place of 8')).toBeOnTheScreen();
    expect(screen.getByText('+98 points')).toBeOnTheScreen();
  });

  test('shows no own result once it is voided', async () => {
    await renderResults({voidedAt: NOW});

    expect(screen.getByText('Results voided')).toBeOnTheScreen();
    expect(screen.queryByText('Your result')).toBeNull();
  });
});
