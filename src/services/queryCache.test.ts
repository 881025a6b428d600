import {DAY_MS} from '@finalka/domain/common/duration';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import {setSession} from '../store/sessionStore';
import {
  createPersistOptions,
  createQueryClient,
  PERSISTED_QUERY_OPTIONS,
} from './queryCache';
import {MAX_CACHE_LENGTH} from './serializeQueryCache';

const PROFILE_KEY = ['getMe', {}];

let savedText;
const storage = {
  getItem: async () => savedText,
  setItem: async (_key, text) => (savedText = text),
  removeItem: async () => (savedText = null),
};

beforeEach(() => {
  jest.useFakeTimers();
  setSession({userId: 'first'});
});

function fetchQuery(queryClient, queryKey, queryFn) {
  jest.advanceTimersByTime(1);
  return queryClient.prefetchQuery({
    queryKey,
    queryFn,
    ...PERSISTED_QUERY_OPTIONS,
  });
}

async function createClientWithProfile() {
  const queryClient = createQueryClient();
  await fetchQuery(queryClient, PROFILE_KEY, () => 'profile');
  return queryClient;
}

function saveCache(queryClient) {
  return persistQueryClientSave({
    queryClient,
    ...createPersistOptions(storage),
  });
}

async function restoreCache() {
  const queryClient = createQueryClient();
  await persistQueryClientRestore({
    queryClient,
    ...createPersistOptions(storage),
  });
  return queryClient;
}

test('saved data survives two launches that are 30 days apart', async () => {
  await saveCache(await createClientWithProfile());
  jest.advanceTimersByTime(30 * DAY_MS);
  const queryClient = await restoreCache();
  jest.advanceTimersByTime(30 * DAY_MS);
  await saveCache(queryClient);
  expect((await restoreCache()).getQueryData(PROFILE_KEY)).toBe('profile');
});

test('saved data survives a failed refetch', async () => {
  const queryClient = await createClientWithProfile();
  await fetchQuery(queryClient, PROFILE_KEY, () =>
    Promise.reject(new Error('failed')),
  );
  await saveCache(queryClient);
  expect((await restoreCache()).getQueryState(PROFILE_KEY)).toMatchObject({
    data: 'profile',
    status: 'success',
  });
});

test('restored data is refetched within its staleTime', async () => {
  await saveCache(await createClientWithProfile());
  const queryClient = await restoreCache();
  const profile = await queryClient.fetchQuery({
    queryKey: PROFILE_KEY,
    queryFn: () => 'edited profile',
    staleTime: DAY_MS,
  });
  expect(profile).toBe('edited profile');
});

test("another user's saved data is discarded", async () => {
  await saveCache(await createClientWithProfile());
  setSession({userId: 'second'});
  expect((await restoreCache()).getQueryCache().getAll()).toEqual([]);
});

test('large schedules fit the size limit without evicting the older profile', async () => {
  const queryClient = await createClientWithProfile();
  for (let cityId = 0; cityId < 20; cityId++) {
    await fetchQuery(queryClient, ['listTournaments', {cityId}], () =>
      'я'.repeat(100_000),
    );
  }
  await saveCache(queryClient);
  expect(savedText.length).toBeLessThanOrEqual(MAX_CACHE_LENGTH);
  expect(
    (await restoreCache())
      .getQueryCache()
      .getAll()
      .map(query => query.queryKey),
  ).toEqual([
    ['listTournaments', {cityId: 19}],
    PROFILE_KEY,
    ...[18, 17, 16, 15].map(cityId => ['listTournaments', {cityId}]),
  ]);
});

test('memory holds the 50 newest results of a route', async () => {
  const queryClient = createQueryClient();
  for (let id = 1; id <= 60; id++) {
    await fetchQuery(queryClient, ['getTournament', {id}], () => id);
  }
  const ids = queryClient.getQueriesData({}).map(([, id]) => id);
  expect(ids).toEqual(Array.from({length: 50}, (_, index) => index + 11));
});
