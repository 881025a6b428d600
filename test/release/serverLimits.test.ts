import {buildRoutePath} from '@finalka/domain/api/definitions';
import {routes} from '@finalka/domain/api/routes';
import {clientFrameSchema} from '@finalka/domain/socket/frames';
import assert from 'node:assert/strict';
import {once} from 'node:events';
import {readFileSync} from 'node:fs';
import http from 'node:http';
import {after, test} from 'node:test';
import {crc32} from 'node:zlib';
import sharp from 'sharp';
import {
  generateInvalidInputs,
  getPermittedUser,
  listRoutesWithInput,
} from '../api/generateInvalidInputs';
import {INVALID_JSON_VALUES} from '../api/invalidValues';
import {createSampleInput} from '../api/sampleInput';
import {loadDemo} from '../support/demo';
import {createUser, createUsers} from '../support/factories';
import {openTestSocket} from '../support/testSocket';
import {startBuiltServer} from './builtServer';

const MEMORY_CAP_MB = 512;
const DEFAULT_MAX_PENDING_REQUESTS = 2000;

const server = await startBuiltServer({
  nodeOptions: [`--max-old-space-size=${MEMORY_CAP_MB / 2}`],
  environment: {WRITES_PER_USER_PER_MINUTE: '100000'},
});
after(() => server.close());
const demo = await loadDemo(server);

const listDistinct = values => [...new Set(values)].sort();

/** Also asserts that the server is healthy afterwards, and on Linux that its resident memory never reached the cap. */
function testWithinMemoryLimit(name: string, runTest) {
  test(name, async t => {
    await runTest();
    assert.equal((await fetch(`${server.url}/health`)).status, 200);
    if (process.platform === 'linux') {
      const status = readFileSync(`/proc/${server.pid}/status`, 'utf8');
      const peakMb = Math.round(status.match(/VmHWM:\s+(\d+)/)[1] / 1024);
      t.diagnostic(`Peak resident memory so far: ${peakMb} MB`);
      assert.ok(peakMb < MEMORY_CAP_MB, `Peak resident memory is ${peakMb} MB`);
    }
  });
}

function createImage(sizePixels: number, options = {}) {
  return sharp({
    create: {
      width: sizePixels,
      height: sizePixels,
      channels: 4,
      background: 'white',
      ...options,
    },
  });
}

/** Each upload comes from a user of its own. Resolves to the error codes, with 'accepted' for a success. */
async function uploadPhotos(image: Buffer, uploadCount: number) {
  const body = Buffer.from(JSON.stringify({photo: image.toString('base64')}));
  const users = await createUsers(server, uploadCount);
  return Promise.all(
    users.map(async user => {
      const response = await fetch(
        server.url + buildRoutePath(routes.updateMe),
        {
          method: 'PATCH',
          headers: {
            'content-type': 'application/json',
            authorization: `Bearer ${user.getAccessToken()}`,
          },
          body,
        },
      );
      return (await response.json()).code ?? 'accepted';
    }),
  );
}

testWithinMemoryLimit(
  'generated invalid frames never cause an internal error',
  async () => {
    const errorCodes = [];
    for (const frameSchema of clientFrameSchema.options) {
      const socket = await openTestSocket(server, demo.users.regular);
      const {body: sample} = createSampleInput(
        {path: '', body: frameSchema},
        demo,
      );
      for (const fieldName of Object.keys(frameSchema.shape)) {
        for (const value of INVALID_JSON_VALUES) {
          socket.send({
            ...sample,
            channelId: demo.club.chatChannelId,
            [fieldName]: value,
          });
        }
        socket.send({type: 'ping'});
        await socket.receive('pong');
      }
      errorCodes.push(...socket.unreadFrames.map(frame => frame.code));
      socket.close();
    }
    assert.ok(errorCodes.includes('invalid_input'));
    assert.ok(!errorCodes.includes('internal_error'));
  },
);

for (const [description, frame, expectedCode] of [
  ['broken JSON', '{"type":', 'frame_malformed'],
  ['deep nesting', '['.repeat(8000) + ']'.repeat(8000), 'invalid_input'],
  ['200 KB', 'a'.repeat(200_000), 'frame_too_large'],
]) {
  testWithinMemoryLimit(
    `a frame of ${description} on 200 sockets is answered with ${expectedCode}`,
    async () => {
      const sockets = await Promise.all(
        Array.from({length: 200}, () => openTestSocket(server)),
      );
      sockets.forEach(({socket}) => socket.send(frame));
      const errors = await Promise.all(
        sockets.map(socket => socket.receive('error')),
      );
      sockets.forEach(socket => socket.close());
      assert.deepEqual(listDistinct(errors.map(({code}) => code)), [
        expectedCode,
      ]);
    },
  );
}

testWithinMemoryLimit(
  'a frame of 10 MB closes the socket with 1009',
  async () => {
    const {socket, closeCode} = await openTestSocket(server);
    socket.send('a'.repeat(10_000_000));
    assert.equal(await closeCode, 1009);
  },
);

testWithinMemoryLimit(
  'generated invalid requests never get a 5xx',
  async () => {
    for (const [name, route] of listRoutesWithInput()) {
      const user = getPermittedUser(route, demo);
      const responses = await Promise.all(
        generateInvalidInputs(route, demo).map(({input}) =>
          user.request(name, input),
        ),
      );
      assert.deepEqual(
        responses.filter(({status}) => status >= 500),
        [],
        name,
      );
    }
  },
);

for (const [description, headers] of [
  ['declared as 1 GB', {'content-length': 10 ** 9}],
  ['of undeclared length', {}],
]) {
  testWithinMemoryLimit(
    `a body ${description} is answered with 413 before it ends`,
    async () => {
      const request = http.request(
        server.url + buildRoutePath(routes.requestCode),
        {
          method: 'POST',
          headers: {'content-type': 'application/json', ...headers},
        },
      );
      request.write(' '.repeat(66_000));
      const [response] = await once(request, 'response');
      response.destroy();
      assert.equal(response.statusCode, 413);
    },
  );
}

testWithinMemoryLimit(
  'a picture that would unpack to 10 GB is answered with photo_too_large',
  async () => {
    const png = await createImage(8).png().toBuffer();
    // The IHDR chunk: width at byte 16, height at 20, and the checksum of bytes 12 to 28 at 29.
    png.writeUInt32BE(50_000, 16);
    png.writeUInt32BE(50_000, 20);
    png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
    assert.deepEqual(listDistinct(await uploadPhotos(png, 5)), [
      'photo_too_large',
    ]);
  },
);

testWithinMemoryLimit(
  'concurrent pictures of the costliest allowed kind are accepted',
  async () => {
    const png = await createImage(4096)
      .toColourspace('rgb16')
      .png({progressive: true})
      .toBuffer();
    assert.deepEqual(listDistinct(await uploadPhotos(png, 5)), ['accepted']);
  },
);

testWithinMemoryLimit(
  '150 concurrent photos of almost 3 MB are accepted or shed',
  async () => {
    const noise = {type: 'gaussian', mean: 128, sigma: 60};
    const png = await createImage(850, {noise}).png().toBuffer();
    assert.deepEqual(listDistinct(await uploadPhotos(png, 150)), [
      'accepted',
      'service_unavailable',
    ]);
  },
);

testWithinMemoryLimit(
  'a burst against a stalled database is shed with 503',
  async () => {
    const player = await createUser(server);
    let requests;
    const firstResponse = await server.sql.begin(async sql => {
      await sql`set local idle_in_transaction_session_timeout = 0`;
      await sql`lock table sessions`;
      requests = Array.from({length: DEFAULT_MAX_PENDING_REQUESTS + 500}, () =>
        player.request('getMe'),
      );
      return Promise.race(requests);
    });
    const responses = await Promise.all(requests);
    assert.equal(firstResponse.status, 503);
    assert.deepEqual(
      listDistinct(responses.map(({status}) => status)),
      [200, 503],
    );
  },
);
