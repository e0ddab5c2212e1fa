import { createLock } from './lock';

function setUp() {
  const time = { wall: 1e12, elapsed: 0 };
  const scan = jest.fn(async () => true);
  const clock = { now: () => new Date(time.wall), elapsed: () => time.elapsed };
  const pass = (wall, elapsed = wall) =>
    Object.assign(time, { wall: time.wall + wall, elapsed: time.elapsed + elapsed });
  return { lock: createLock({ clock, faceScan: { scan } }), scan, pass };
}

test.each([
  ['just under a minute', 59_999, 59_999, true],
  ['a minute', 60_000, 60_000, false],
  ['a sleep that stopped the steady clock', 3_600_000, 2_000, false],
  ['an hour hidden by setting the clock back', 5_000, 3_600_000, false],
  ['a clock set to before leaving', -1, 2_000, false],
])('coming back after %s', async (_, wall, elapsed, isOwner) => {
  const { lock, pass } = setUp();
  await lock.scan('Unlock');
  lock.leave();
  pass(wall, elapsed);
  lock.leave();
  lock.comeBack();
  expect(lock.presence()).toEqual({ isOwner, leftAt: null });
});

test('a brief absence does not stand in for a scan', async () => {
  const { lock, scan } = setUp();
  scan.mockResolvedValue(false);
  await lock.scan('Unlock');
  lock.leave();
  lock.comeBack();
  expect(lock.presence().isOwner).toBe(false);
});

test.each(['before', 'after'])(
  'a slow passcode that is accepted %s the app returns opens the lock',
  async (order) => {
    const { lock, pass } = setUp();
    const answer = lock.scan('Unlock');
    lock.leave();
    pass(90_000);
    if (order === 'before') await answer;
    lock.comeBack();
    await answer;
    expect(lock.presence().isOwner).toBe(true);
  },
);

test('two requests at once make one prompt', async () => {
  const { lock, scan } = setUp();
  expect(await Promise.all([lock.scan('Turn off'), lock.scan('Unlock')])).toEqual([true, true]);
  expect(scan).toHaveBeenCalledTimes(1);
});
