import { openWebDavDrive } from './openWebDavDrive';

afterEach(() => jest.restoreAllMocks());

test('a request neither sends nor stores cookies', async () => {
  jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response('{}'));
  const drive = openWebDavDrive({
    url: 'https://drive.example/dav',
    username: 'amina',
    password: 'secret',
  });
  expect(await drive.readFile('device.json')).toBe('{}');
  expect(fetch).toHaveBeenCalledWith(
    'https://drive.example/dav/Wird/device.json',
    expect.objectContaining({ method: 'GET', credentials: 'omit' }),
  );
});
