import { createListedReminders } from '../../../../dev/standIns/listedReminders';
import { createScheduler } from './scheduler';

const saying = (text) => [{ date: '2027-03-15', text }];

function setUp() {
  const phone = createListedReminders();
  return { replaceAll: jest.spyOn(phone, 'replaceAll'), schedule: createScheduler(phone) };
}

test('the phone is asked only when something differs, and the last list wins', async () => {
  const { replaceAll, schedule } = setUp();
  await Promise.all([saying('a'), saying('a'), saying('b'), [], []].map(schedule));
  expect(replaceAll.mock.calls).toEqual([[saying('a')], [saying('b')], [[]]]);
});

test('after a failure, even the list from before it is scheduled again', async () => {
  const { replaceAll, schedule } = setUp();
  await schedule(saying('a'));
  replaceAll.mockRejectedValueOnce(new Error('Half done'));
  await schedule(saying('b'));
  await schedule(saying('a'));
  expect(replaceAll).toHaveBeenNthCalledWith(3, saying('a'));
});
