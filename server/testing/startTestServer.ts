import { sendRequest, signIn } from '../../dev/server/apiRequests';
import { findLatestCode } from '../../dev/server/startMailCatcher';
import { startTemporaryServices } from '../../dev/server/startTemporaryServices';
import { createContext } from '../context';
import { createApp } from '../createApp';
import { startServer } from '../startServer';

async function startInstance(environment, mails, clock) {
  const logLines = [];
  const context = {
    ...createContext(
      { PORT: '0', DATABASE_POOL_SIZE: '6', ...environment },
      { write: line => logLines.push(line) },
    ),
    getTime: () => clock.now ?? Date.now(),
  };
  const { port, stop } = await startServer(context, createApp(context));
  const url = `http://127.0.0.1:${port}`;
  return {
    url,
    context,
    logLines,
    stop,
    sendRequest: (route, options?) => sendRequest(url, route, options),
    signIn: (email?) => signIn(url, mails, email),
    requestCode: async email => {
      await sendRequest(url, 'POST /auth/request-code', { body: { email } });
      return findLatestCode(mails, email);
    },
    pushRecords: (token, records, generationId?) =>
      sendRequest(url, 'PUT /sync', { token, body: { records, generationId } }),
    pullPage: async (token, since = '') =>
      (await sendRequest(url, `GET /sync?since=${since}`, { token })).body,
    queryRows: async (text, values?) =>
      (await context.database.$client.query(text, values)).rows,
  };
}

/**
 * Starts the server in this process, on its own database and mail catcher. Setting `clock.now`
 * fixes its time. `addInstance` starts another on the same database, stopped with the first.
 */
async function startTestServer(environment = {}, now?) {
  const { mails, ...services } = await startTemporaryServices();
  const clock = { now };
  const instances = [];
  const addInstance = async (overrides = {}) => {
    const instance = await startInstance(
      { ...services.environment, ...environment, ...overrides },
      mails,
      clock,
    );
    instances.push(instance);
    return instance;
  };
  return {
    ...(await addInstance()),
    mails,
    clock,
    addInstance,
    stop: async () => {
      await Promise.all(instances.map(instance => instance.stop()));
      await services.stop();
    },
  };
}

export const START_TIME = Date.parse('2027-03-01T12:00:00Z');

/** Gives a test file one server, whose clock is at `START_TIME` when each test begins. */
export function setUpTestServer(environment = {}) {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await startTestServer(environment, START_TIME));
  });
  beforeEach(() => {
    server.clock.now = START_TIME;
  });
  afterAll(() => server.stop?.());
  return server;
}
