/** Declares what every drive must do. `getDrive` returns `{ openDrive, credential, stopDrive }`. */
export function testDriveContract(getDrive) {
  const openStore = changedFields => {
    const { openDrive, credential } = getDrive();
    return openDrive({ ...credential, ...changedFields });
  };
  const listNames = async () =>
    (await openStore().listFiles()).map(file => file.name).sort();

  test('a new drive has no files', async () => {
    expect(await openStore().readFile('generation.txt')).toBeUndefined();
    expect(await listNames()).toEqual([]);
  });

  test('the first call may be a write, and any text returns unchanged', async () => {
    const text = 'سُبْحَانَ اللَّهِ İı Ж 🕌 "\\\r\n'.repeat(20_000);
    await openStore().writeFile('snapshot-a.json', text);
    expect(await openStore().readFile('snapshot-a.json')).toBe(text);
  });

  test('a write replaces the text, and changes the ETag if there is one', async () => {
    const store = openStore();
    await store.writeFile('snapshot-a.json', 'first version');
    const [{ etag = 'none' }] = await store.listFiles();
    await store.writeFile('snapshot-a.json', 'second');
    expect(await store.readFile('snapshot-a.json')).toBe('second');
    expect((await store.listFiles())[0].etag).not.toBe(etag);
  });

  test('devices may make their first writes at once', async () => {
    const names = ['snapshot-a.json', 'snapshot-b.json', 'snapshot-c.json'];
    await Promise.all(names.map(name => openStore().writeFile(name, name)));
    expect(await listNames()).toEqual(names);
  });

  test('a deletion removes one file and may be repeated', async () => {
    const store = openStore();
    await store.deleteFile('snapshot-a.json');
    await store.writeFile('snapshot-a.json', 'a');
    await store.writeFile('snapshot-b.json', 'b');
    await store.deleteFile('snapshot-a.json');
    await store.deleteFile('snapshot-a.json');
    expect(await listNames()).toEqual(['snapshot-b.json']);
    expect(await store.readFile('snapshot-a.json')).toBeUndefined();
  });

  test.each(['listFiles', 'readFile', 'writeFile', 'deleteFile'])(
    '%s rejects a wrong password as unauthorized',
    async methodName => {
      await expect(
        openStore({ password: 'revoked' })[methodName]('snapshot-a.json', 'a'),
      ).rejects.toMatchObject({ code: 'unauthorized' });
    },
  );

  test('a wrong path is rejected as invalidDriveUrl', async () => {
    const url = `${getDrive().credential.url}/missing/path`;
    await expect(openStore({ url }).listFiles()).rejects.toMatchObject({
      code: 'invalidDriveUrl',
    });
  });

  test('a drive that is down is rejected as unreachable', async () => {
    await getDrive().stopDrive();
    await expect(openStore().listFiles()).rejects.toMatchObject({
      code: 'unreachable',
    });
  });
}
