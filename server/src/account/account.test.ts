import {DAY_MS} from '@finalka/domain/common/duration';
import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, before, beforeEach, describe, test} from 'node:test';
import {crc32} from 'node:zlib';
import sharp from 'sharp';
import {
  getWrongCode,
  requestCode,
  signInWithCode,
} from '../../../test/support/codes';
import {
  CITY_IDS,
  createClub,
  createUser,
  createUsers,
} from '../../../test/support/factories';
import {
  createSeason,
  insertResult,
  readStandings,
} from '../../../test/support/ratingFactories';
import {startTestServer} from '../../../test/support/testServer';
import {MODERATOR_CONTACT} from '../../../dev/environment';

const SECOND_MODERATOR_CONTACT = 'chief@finalka.test';

let server;
let user;

before(async () => {
  server = await startTestServer({
    environment: {
      MODERATOR_CONTACTS: `${MODERATOR_CONTACT},${SECOND_MODERATOR_CONTACT}`,
    },
  });
});
after(() => server.close());
beforeEach(async () => {
  user = await createUser(server);
  server.clock.advance(DAY_MS);
});

describe('profile setup', () => {
  const SETUP = {
    displayName: '  Северный   Лис ',
    cityId: CITY_IDS.kazan,
    acceptsRules: true,
    consentsToData: true,
  };
  const createNewUser = () =>
    createUser(server, {displayName: null, cityId: null});

  test('saves the trimmed name and the city', async () => {
    const newUser = await createNewUser();
    const {displayName, city} = await newUser.call('setUpProfile', {
      body: SETUP,
    });
    assert.deepEqual([displayName, city], ['Северный Лис', 'Казань']);
  });

  test('stores when the rules and the consent were first accepted', async () => {
    const newUser = await createNewUser();
    const acceptedAt = server.clock.now().toISOString();
    await newUser.call('setUpProfile', {body: SETUP});
    server.clock.advance(DAY_MS);
    await newUser.call('setUpProfile', {body: SETUP});

    const [row] =
      await server.sql`select rules_accepted_at, data_consent_at from users where id = ${newUser.id}`;
    assert.deepEqual(row, {
      rulesAcceptedAt: acceptedAt,
      dataConsentAt: acceptedAt,
    });
  });

  for (const [fields, reason] of [
    [{acceptsRules: false}, /accept the rules/],
    [{consentsToData: false}, /without your consent/],
    [{displayName: 'Я'}, /At least 2/],
    [{displayName: 'я'.repeat(31)}, /At most 30/],
    [{displayName: 'удаленный ИГРОК'}, /name is not allowed/],
    [{cityId: 1}, /Choose a city/],
    [{photo: 'not a picture'}, /JPEG, PNG, GIF or WebP/],
  ]) {
    test(`rejects ${JSON.stringify(fields)} and saves nothing`, async () => {
      const newUser = await createNewUser();
      await assert.rejects(
        newUser.call('setUpProfile', {body: {...SETUP, ...fields}}),
        {status: 400, reason},
      );
      assert.equal((await newUser.call('getMe')).displayName, null);
    });
  }

  test('cannot be bypassed by an edit', async () => {
    const newUser = await createNewUser();
    await assert.rejects(newUser.call('updateMe', {body: SETUP}), {
      code: 'profile_required',
    });
  });
});

describe('editing', () => {
  test('changes only the fields that are sent', async () => {
    const original = await user.call('getMe');
    const changes = {language: 'ru', notifyFinalTable: false};
    assert.deepEqual(await user.call('updateMe', {body: changes}), {
      ...original,
      ...changes,
    });
  });

  test('standings follow a new name and city', async () => {
    const season = await createSeason(server, '2030-01-01', '2030-12-31');
    await insertResult(server, await createClub(server), [
      user,
      ...(await createUsers(server, 5)),
    ]);
    await user.call('updateMe', {
      body: {displayName: 'Маяк', cityId: CITY_IDS.moscow},
    });

    const standings = await readStandings(user, season, {
      cityId: CITY_IDS.moscow,
    });
    assert.deepEqual(
      standings.map(({displayName}) => displayName),
      ['Маяк'],
    );
  });

  test('ignores fields that a user may not set', async () => {
    const original = await user.call('getMe');
    const body = {
      role: 'moderator',
      clubId: randomUUID(),
      createdAt: '2001-01-01T00:00:00Z',
    };
    assert.deepEqual(await user.call('updateMe', {body}), original);
  });
});

describe('photo', () => {
  const createImage = (background = 'red') =>
    sharp({create: {width: 600, height: 400, channels: 3, background}});
  const fetchPhoto = photoUrl => fetch(server.url + photoUrl);

  async function uploadPhoto(file) {
    const {photoUrl} = await user.call('updateMe', {
      body: {photo: file.toString('base64')},
    });
    return photoUrl;
  }

  async function readPhoto(photoUrl) {
    return sharp(await (await fetchPhoto(photoUrl)).arrayBuffer());
  }

  for (const inputFormat of ['jpeg', 'png', 'gif', 'webp']) {
    test(`a ${inputFormat} becomes a small JPEG without metadata`, async () => {
      const file = await createImage()
        .withExif({IFD0: {Artist: 'Ivan'}})
        .toFormat(inputFormat)
        .toBuffer();
      const photo = await readPhoto(await uploadPhoto(file));
      const {format, width, height, exif} = await photo.metadata();
      assert.deepEqual(
        [format, width, height, exif],
        ['jpeg', 320, 320, undefined],
      );
    });
  }

  test('the EXIF orientation is applied', async () => {
    // Orientation 3 is a half turn, which moves the white half from the bottom to the top.
    const file = await createImage('black')
      .extend({bottom: 400, background: 'white'})
      .withMetadata({orientation: 3})
      .jpeg()
      .toBuffer();
    const photo = await readPhoto(await uploadPhoto(file));
    const [topLeftRed] = await photo.raw().toBuffer();
    assert.equal(topLeftRed, 255);
  });

  test('is served without a token, as immutable', async () => {
    const {headers} = await fetchPhoto(
      await uploadPhoto(await createImage().png().toBuffer()),
    );
    assert.equal(headers.get('content-type'), 'image/jpeg');
    assert.match(headers.get('cache-control'), /immutable/);
  });

  test('a new photo deletes the old one', async () => {
    const file = await createImage().png().toBuffer();
    const oldUrl = await uploadPhoto(file);
    await uploadPhoto(file);
    assert.equal((await fetchPhoto(oldUrl)).status, 404);
  });

  test('an edit keeps the photo unless it sends null', async () => {
    const photoUrl = await uploadPhoto(await createImage().png().toBuffer());
    assert.equal(
      (await user.call('updateMe', {body: {displayName: 'Маяк'}})).photoUrl,
      photoUrl,
    );
    assert.equal(
      (await user.call('updateMe', {body: {photo: null}})).photoUrl,
      null,
    );
  });

  test('a PNG that declares gigabytes of pixels is rejected from its header', async () => {
    const file = await createImage().png().toBuffer();
    // The IHDR chunk's width, height and checksum.
    file.writeUInt32BE(30_000, 16);
    file.writeUInt32BE(30_000, 20);
    file.writeUInt32BE(crc32(file.subarray(12, 29)), 29);
    await assert.rejects(uploadPhoto(file), {code: 'photo_too_large'});
  });

  test('a file above 3 MB is rejected', async () => {
    await assert.rejects(uploadPhoto(Buffer.alloc(3 * 1024 * 1024 + 1)), {
      reason: /up to 3 MB/,
    });
  });

  test('SVG, TIFF, empty and corrupt files are rejected', async () => {
    const files = [
      Buffer.from(
        '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
      ),
      await createImage().tiff().toBuffer(),
      Buffer.alloc(0),
      (await createImage().png().toBuffer()).subarray(0, 200),
    ];
    for (const file of files) {
      await assert.rejects(uploadPhoto(file), {code: 'photo_invalid'});
    }
  });
});

describe('second contact', () => {
  async function addContact(contact) {
    return user.call('addContact', {
      body: {contact, code: await requestCode(server, contact)},
    });
  }

  test('signs in to the same account', async () => {
    const {contacts} = await addContact('8 900 000-00-01');
    assert.deepEqual(contacts, [user.contact, '+79000000001']);
    assert.equal(
      (await signInWithCode(server, '+79000000001')).user.id,
      user.id,
    );
  });

  test('makes a moderator when it is in MODERATOR_CONTACTS', async () => {
    assert.equal(
      (await addContact(SECOND_MODERATOR_CONTACT)).role,
      'moderator',
    );
  });

  test('is rejected when another account holds it', async () => {
    const {contact} = await createUser(server);
    await assert.rejects(addContact(contact), {
      status: 409,
      code: 'contact_taken',
    });
  });

  test('a wrong code does not reveal that the contact has an account', async () => {
    const {contact} = await createUser(server);
    const code = getWrongCode(await requestCode(server, contact));
    await assert.rejects(user.call('addContact', {body: {contact, code}}), {
      code: 'code_wrong',
    });
  });

  test('a third contact is rejected', async () => {
    await addContact('+79000000002');
    await assert.rejects(addContact('+79000000003'), {
      code: 'contact_limit_reached',
    });
  });

  test('a removed contact no longer signs in to the account', async () => {
    await addContact('+79000000004');
    await user.call('removeContact', {body: {contact: user.contact}});
    assert.notEqual(
      (await signInWithCode(server, user.contact)).user.id,
      user.id,
    );
  });

  test('the last contact cannot be removed', async () => {
    await assert.rejects(
      user.call('removeContact', {body: {contact: user.contact}}),
      {code: 'last_contact'},
    );
  });
});
