import {screen} from '@testing-library/react-native';
import {createPage} from '../fakes/responses';
import {renderApp} from './support/renderApp';

const EMPTY_QUEUES = {
  listModeratedClubs: createPage(),
  listReportCases: createPage(),
};

test("a moderator's schedule warns that no season is active", async () => {
  await renderApp('', {
    responses: {...EMPTY_QUEUES, listSeasons: createPage()},
  });
  expect(screen.getByRole('button', {name: 'None active'})).toBeOnTheScreen();
});

test("a moderator's schedule has no moderation links while nothing is pending", async () => {
  await renderApp('', {responses: EMPTY_QUEUES});
  expect(screen.queryByText('Moderation')).toBeNull();
});
