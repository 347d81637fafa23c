import fc from 'fast-check';

import { createItinerary } from '@/entities/itinerary';
import { ApiError } from '@/shared/api';
import { FakeServer } from '@test/sync/fake-server';
import {
  advanceTime,
  deliverImmediately,
  TestDevice,
  type Transport,
} from '@test/sync/test-device';

const REQUEST_TIMEOUT_MS = 10_000;
const SETTLING_TIME_MS = 60_000;

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(1),
  action: fc.oneof(
    fc.constant('edit' as const),
    fc.constantFrom(
      ...(['create', 'delete', 'restore', 'keepCopy', 'crash', '401', 'lapse', 'signIn'] as const),
    ),
  ),
  recordIndex: fc.nat(5),
  delayMs: fc.constantFrom(0, 700, 1600, 4000, 15_000),
});

const faultArbitrary = fc.record({
  // Each delay is one delivery of the request: none loses it, and two repeat it.
  deliveryDelaysMs: fc.constantFrom([50], [50], [900], [], [40_000], [50, 25_000]),
  replyDelayMs: fc.constantFrom(50, 50, 3000, REQUEST_TIMEOUT_MS + 1),
});

const scenarioArbitrary = fc.record({
  steps: fc.array(stepArbitrary, { minLength: 5, maxLength: 25, size: 'max' }),
  faults: fc.array(faultArbitrary, { maxLength: 60, size: 'max' }),
  clockSkewsMs: fc.array(fc.constantFrom(0, -3_600_000, 5000, 86_400_000), {
    minLength: 2,
    maxLength: 2,
  }),
});

type ValueOf<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type Step = ValueOf<typeof stepArbitrary>;

/** Applies one of `faults` to each request, and none once they are used up. */
function createFaultyTransport(faults: ValueOf<typeof faultArbitrary>[]): Transport {
  const remainingFaults = [...faults];
  return (deliverRequest) => {
    const fault = remainingFaults.shift();
    if (!fault) return deliverRequest();
    return new Promise((resolve, reject) => {
      setTimeout(() => reject(new ApiError('offline', 'Timed out.', null)), REQUEST_TIMEOUT_MS);
      const deliverAndReply = () =>
        deliverRequest().then(
          (reply) => setTimeout(() => resolve(reply), fault.replyDelayMs),
          reject,
        );
      fault.deliveryDelaysMs.forEach((delayMs) => setTimeout(deliverAndReply, delayMs));
    });
  };
}

/** Marks each edit in the notes, and tracks the marks that the user has not deleted. */
class SimulatedUser {
  readonly expectedMarks = new Set<string>();
  private readonly restorers = new Map<TestDevice, () => void>();
  private markCount = 0;

  constructor(private readonly transport: Transport) {}

  createMark() {
    const mark = `[${(this.markCount += 1)}]`;
    this.expectedMarks.add(mark);
    return mark;
  }

  performAction(device: TestDevice, { action, recordIndex }: Step) {
    const records = device.listRecords().filter((record) => !record.isDeleted);
    const itinerary = records[recordIndex % records.length]?.itinerary;
    if (action === 'create') {
      device.store.addItinerary(createItinerary({ notes: this.createMark() }));
    } else if (action === 'edit' && itinerary) {
      device.store.editItinerary(itinerary.id, (current) => ({
        ...current,
        notes: current.notes + this.createMark(),
      }));
    } else if (action === 'delete' && itinerary) {
      const marks = [...this.expectedMarks].filter((mark) => itinerary.notes.includes(mark));
      const restoreItinerary = device.store.deleteItinerary(itinerary.id);
      marks.forEach((mark) => this.expectedMarks.delete(mark));
      this.restorers.set(device, restoreItinerary);
    } else if (action === 'restore') {
      this.restorers.get(device)?.();
      this.restorers.delete(device);
    } else if (action === 'keepCopy' && itinerary) {
      device.store.keepConflictCopy(itinerary.id);
    } else if (action === '401' || action === 'lapse') {
      device.transport = async () => {
        device.pauseSync();
        throw new ApiError('refused', 'Refused.', action === '401' ? 401 : 403);
      };
    } else if (action === 'signIn') {
      this.signIn(device);
    }
  }

  signIn(device: TestDevice, transport = this.transport) {
    device.transport = transport;
    device.signIn();
  }
}

function summariseItineraries(itineraries: { id: string; title: string; notes: string }[]) {
  return itineraries.map(({ id, title, notes }) => `${id} ${title} ${notes}`).sort();
}

async function runScenario({ steps, faults, clockSkewsMs }: ValueOf<typeof scenarioArbitrary>) {
  const server = new FakeServer();
  const devices = [new TestDevice(server), new TestDevice(server)];
  const user = new SimulatedUser(createFaultyTransport(faults));
  server.onChange = () => devices.forEach((device) => setTimeout(() => device.engine?.syncNow()));
  devices.forEach((device) => device.signIn());
  devices[0].store.addItinerary(createItinerary({ notes: user.createMark() }));
  await advanceTime(5000);
  devices.forEach((device) => user.signIn(device));

  for (const step of steps) {
    const device = devices[step.deviceIndex];
    jest.setSystemTime(Date.now() + clockSkewsMs[step.deviceIndex]);
    user.performAction(device, step);
    jest.setSystemTime(Date.now() - clockSkewsMs[step.deviceIndex]);
    // A crash loses whatever the sync engine writes between here and the relaunch.
    const rowsBeforeCrash = new Map(device.storage.rows);
    await advanceTime(step.delayMs);
    if (step.action === 'crash') await device.relaunch(rowsBeforeCrash);
  }

  devices.forEach((device) => user.signIn(device, deliverImmediately));
  await advanceTime(SETTLING_TIME_MS);
  jest.clearAllTimers();
  return { server, devices, expectedMarks: [...user.expectedMarks] };
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-05-14') });
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it('converges and loses no edit in 1,000 runs with network, clock and account faults', async () => {
  let conflictRunCount = 0;

  await fc.assert(
    fc.asyncProperty(scenarioArbitrary, async (scenario) => {
      const { server, devices, expectedMarks } = await runScenario(scenario);

      const serverSummary = summariseItineraries(server.listItineraries());
      for (const records of devices.map((device) => device.listRecords())) {
        expect(summariseItineraries(records.map((record) => record.itinerary))).toEqual(
          serverSummary,
        );
        expect(records.filter((record) => record.pendingChange)).toEqual([]);
      }
      expect(expectedMarks.filter((mark) => !serverSummary.join().includes(mark))).toEqual([]);
      if ([...server.rows.values()].some((row) => row.conflictOfId)) conflictRunCount += 1;
    }),
    { seed: 2027, numRuns: 1000, endOnFailure: true },
  );

  expect(conflictRunCount).toBeGreaterThan(300);
}, 300_000);
